import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { AppText, Caption, SectionLabel } from '@/components/app-text';
import { GradientCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { FlexColumn, Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { useToday } from '@/hooks/use-now';
import { getYear } from '@/utils/relationship-dates';
import { formatCount } from '@/utils/text';

import type { Memory } from '../memory';
import { MemoryThumbnail } from './memory-thumbnail';
import { listMemoriesOnThisDay } from './timeline';

const MAX_MEMORY_COUNT = 3;

export function OnThisDayCard({ memories }: { memories: Memory[] }): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const matchingMemories = useMemo(
    () => listMemoriesOnThisDay(memories, today).slice(0, MAX_MEMORY_COUNT),
    [memories, today],
  );
  if (matchingMemories.length === 0) return null;
  return (
    <GradientCard>
      <SectionLabel color="accent">On this day</SectionLabel>
      {matchingMemories.map((memory) => (
        <Touchable
          key={memory.id}
          onPress={() => navigation.navigate('Memory', { memoryId: memory.id })}
        >
          <Row>
            {memory.photoKeys.length > 0 && <MemoryThumbnail memory={memory} />}
            <FlexColumn $gap="none">
              <AppText variant="serif" numberOfLines={2}>
                {memory.title}
              </AppText>
              <Caption>
                {formatCount(getYear(today) - getYear(memory.happenedOn), 'year')} ago
              </Caption>
            </FlexColumn>
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </Row>
        </Touchable>
      ))}
    </GradientCard>
  );
}
