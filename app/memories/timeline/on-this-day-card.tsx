import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { AppText, Caption, SectionLabel } from '@/components/app-text';
import { GradientCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { FlexColumn, Row } from '@/components/layout';
import { Photo } from '@/components/photos/photo';
import { PhotoFrame } from '@/components/photos/photo-frame';
import { Touchable } from '@/components/touchable';
import { useToday } from '@/hooks/use-now';
import { getYear } from '@/utils/relationship-dates';

import type { Memory } from '../memory';
import { listMemoriesOnThisDay } from './timeline';

const MAX_MEMORY_COUNT = 3;
const THUMBNAIL_SIZE = 56;

function formatYearsAgo(date: string, today: string): string {
  const yearCount = getYear(today) - getYear(date);
  return plural(yearCount, { one: '# year ago', other: '# years ago' });
}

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
      <SectionLabel color="accent">{t`On this day`}</SectionLabel>
      {matchingMemories.map((memory) => (
        <Touchable
          key={memory.id}
          onPress={() => navigation.navigate('Memory', { memoryId: memory.id })}
        >
          <Row>
            {memory.photoKeys[0] ? (
              <PhotoFrame $size={THUMBNAIL_SIZE}>
                <Photo photoKey={memory.photoKeys[0]} size="thumbnail" />
              </PhotoFrame>
            ) : null}
            <FlexColumn $gap="none">
              <AppText variant="serif" numberOfLines={2}>
                {memory.title}
              </AppText>
              <Caption>{formatYearsAgo(memory.happenedOn, today)}</Caption>
            </FlexColumn>
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </Row>
        </Touchable>
      ))}
    </GradientCard>
  );
}
