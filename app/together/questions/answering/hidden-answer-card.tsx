import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Icon } from '@/components/icon';
import { getColor, getRadius } from '@/constants/theme';
import { usePeople } from '@/hooks/use-couple';

import { AnswerCard } from '../answer-card';

export const PlaceholderLine = styled.View<{ $widthPercent: number }>`
  width: ${({ $widthPercent }) => $widthPercent}%;
  height: 10px;
  opacity: 0.25;
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('accent')};
`;

/** The placeholder is the same for every answer, so it gives no hint of the length. */
export function HiddenAnswerCard({ caption }: { caption: string }): ReactElement {
  const { partner } = usePeople();
  const partnerName = partner.displayName;
  return (
    <AnswerCard
      author={partner}
      title={t`${partnerName} has answered`}
      caption={caption}
      trailing={<Icon name="lock-closed" color="accent" />}
    >
      <PlaceholderLine $widthPercent={100} />
      <PlaceholderLine $widthPercent={62} />
    </AnswerCard>
  );
}
