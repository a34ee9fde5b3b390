import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { GradientCard } from '@/components/card';
import { Column } from '@/components/layout';
import { SyncBadge } from '@/components/sync-badge';
import { getSpacing } from '@/constants/theme';

import type { QuestionRound } from './question-rounds';

const PaddedCard = styled(GradientCard)`
  padding: ${getSpacing('xl')} ${getSpacing('lg')};
`;

interface QuestionProps {
  round: QuestionRound;
  /** For a screen whose header does not say which question this is. */
  label?: string;
}

function QuestionLabel({ label }: Pick<QuestionProps, 'label'>): ReactElement | null {
  if (!label) return null;
  return (
    <AppText variant="label" color="accent" isCentered>
      {label}
    </AppText>
  );
}

export function QuestionCard({ round, label }: QuestionProps): ReactElement {
  return (
    <PaddedCard>
      <QuestionLabel label={label} />
      <AppText variant="serif" role="heading" isCentered>
        {round.text}
      </AppText>
      <SyncBadge status={round.customQuestion?.syncStatus} />
    </PaddedCard>
  );
}

/** The question once it is revealed, when the partner's answer is the largest thing on screen. */
export function QuestionHeading({ round, label }: QuestionProps): ReactElement {
  return (
    <Column $gap="xs">
      <QuestionLabel label={label} />
      <AppText variant="bodyStrong" color="textMuted" role="heading" isCentered>
        {round.text}
      </AppText>
    </Column>
  );
}
