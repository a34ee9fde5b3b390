import { plural, t } from '@lingui/core/macro';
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
import { useMarkSeen } from '@/hooks/use-unseen';
import { formatDate, formatTime } from '@/utils/date-format';
import { countDaysBetween, getLocalDate } from '@/utils/dates';

import type { Memory } from '../memory';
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
  const { isViewer, displayName: partnerName } = usePeople().getPerson(capsule.authorId);
  const sealDate = formatDate(capsule.happenedOn);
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
        {isViewer
          ? t`You sealed this on ${sealDate}`
          : t`${partnerName} sealed this on ${sealDate}`}
      </Caption>
    </GradientCard>
  );
}

function describeRemainingTime(opensAt: string, now: Date, timeZone: string): string {
  // Only the server unseals a capsule, so a phone's clock cannot open it early.
  if (new Date(opensAt) <= now) return t`Any moment now, once your phone has synced`;
  const dayCount = countDaysBetween(getLocalDate(now, timeZone), getLocalDate(opensAt, timeZone));
  if (dayCount > 1) return plural(dayCount, { one: '# day to go', other: '# days to go' });
  const time = formatTime(opensAt, timeZone);
  return dayCount === 0 ? t`Today at ${time}` : t`Tomorrow at ${time}`;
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
  const openDate = formatDate(getLocalDate(opensAt, timeZone));
  const artwork = (
    <CenteredColumn
      accessible
      role="img"
      aria-label={t({ message: 'Sealed', comment: 'State of a time capsule' })}
    >
      <IconHalo icon="lock-closed" tone="accent" />
    </CenteredColumn>
  );
  return (
    <CapsuleCard capsule={capsule} artwork={artwork}>
      <AppText variant="bodyStrong" color="accent" isCentered>
        {t`Opens ${openDate}`}
      </AppText>
      <Caption isCentered>{describeRemainingTime(opensAt, now, timeZone)}</Caption>
    </CapsuleCard>
  );
}

export function ReadyCapsule({ capsule }: { capsule: Memory }): ReactElement {
  const { haptics } = useAdapters();
  const markSeen = useMarkSeen();
  const durationMs = useReducedMotion() ? 0 : OPENING_DURATION_MS;
  const { runAction: openCapsule, isPending: isOpening } = useAsyncAction(async () => {
    haptics.playHaptic('success');
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    await markSeen('memories', [capsule.id]);
  });

  return (
    <CapsuleCard
      capsule={capsule}
      artwork={isOpening ? <OpeningAnimation /> : <IconHalo icon="gift" tone="accent" />}
    >
      <AppText color="textMuted" isCentered>{t`The day has come.`}</AppText>
      <Button
        label={t`Open capsule`}
        icon="sparkles"
        isDisabled={isOpening}
        onPress={openCapsule}
      />
    </CapsuleCard>
  );
}
