import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Button } from '@/components/button';
import { GradientCard } from '@/components/card';
import { IconHalo } from '@/components/icon-halo';
import { CenteredColumn } from '@/components/layout';
import { getSpacing } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePeople } from '@/hooks/use-couple';
import { useNow } from '@/hooks/use-now';
import { useAdapters } from '@/hooks/use-services';
import { formatDate, formatTime } from '@/utils/date-format';
import { countDaysBetween, getLocalDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import type { Memory } from '../memory';
import { useOpenedCapsules } from '../use-opened-capsules';
import { OPENING_DURATION_MS, OpeningAnimation } from './opening-animation';

const Content = styled(CenteredColumn)`
  flex-grow: 1;
  justify-content: center;
  padding: ${getSpacing('xl')} ${getSpacing('sm')};
`;

function CapsuleCard({
  capsule,
  artwork,
  children,
}: {
  capsule: Memory;
  artwork: ReactNode;
  children: ReactNode;
}): ReactElement {
  const author = usePeople().getPerson(capsule.authorId);
  return (
    <GradientCard style={{ flexGrow: 1 }}>
      <Content>
        {artwork}
        <AppText variant="display" role="heading" isCentered>
          {capsule.title}
        </AppText>
        {children}
      </Content>
      <Caption isCentered>
        {author.label} sealed this on {formatDate(capsule.happenedOn)}
      </Caption>
    </GradientCard>
  );
}

function describeRemainingTime(opensAt: string, now: Date, timeZone: string): string {
  // Only the server unseals a capsule, so a phone's clock cannot open it early.
  if (new Date(opensAt) <= now) return 'Any moment now, once your phone has synced';
  const dayCount = countDaysBetween(getLocalDate(now, timeZone), getLocalDate(opensAt, timeZone));
  if (dayCount > 1) return `${formatCount(dayCount, 'day')} to go`;
  return `${dayCount === 0 ? 'Today' : 'Tomorrow'} at ${formatTime(opensAt, timeZone)}`;
}

export function SealedCapsule({
  capsule,
  opensAt,
}: {
  capsule: Memory;
  opensAt: string;
}): ReactElement {
  const { timeZone } = usePeople().viewer;
  const now = useNow();
  const artwork = (
    <CenteredColumn accessible role="img" aria-label="Sealed">
      <IconHalo icon="lock-closed" tone="accent" />
    </CenteredColumn>
  );
  return (
    <CapsuleCard capsule={capsule} artwork={artwork}>
      <AppText variant="bodyStrong" color="accent" isCentered>
        Opens {formatDate(getLocalDate(opensAt, timeZone))}
      </AppText>
      <Caption isCentered>{describeRemainingTime(opensAt, now, timeZone)}</Caption>
    </CapsuleCard>
  );
}

export function ReadyCapsule({ capsule }: { capsule: Memory }): ReactElement {
  const { haptics } = useAdapters();
  const { markCapsuleOpened } = useOpenedCapsules();
  const durationMs = useReducedMotion() ? 0 : OPENING_DURATION_MS;
  const { runAction: openCapsule, isPending: isOpening } = useAsyncAction(async () => {
    haptics.playHaptic('success');
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    await markCapsuleOpened(capsule.id);
  });

  return (
    <CapsuleCard
      capsule={capsule}
      artwork={isOpening ? <OpeningAnimation /> : <IconHalo icon="gift" tone="accent" />}
    >
      <AppText color="textMuted" isCentered>
        The day has come.
      </AppText>
      <Button label="Open capsule" icon="sparkles" isDisabled={isOpening} onPress={openCapsule} />
    </CapsuleCard>
  );
}
