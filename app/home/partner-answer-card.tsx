import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';

import { AppText, SectionLabel } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row, SpacedRow } from '@/components/layout';
import { Photo } from '@/components/photos/photo';
import { PhotoFrame } from '@/components/photos/photo-frame';
import type { TextVariant } from '@/constants/theme';
import type { Answer } from '@/hooks/use-answers';
import { usePeople } from '@/hooks/use-couple';

/** About two lines of the serif on a phone of 390 points. */
const MAX_LARGE_TEXT_LENGTH = 60;

/** Long text steps down, which keeps the signal buttons on the first screenful. */
export function getSerifVariant(text: string): TextVariant {
  return text.length > MAX_LARGE_TEXT_LENGTH ? 'serifSmall' : 'serif';
}

interface PartnerAnswerCardProps {
  /** A revealed answer. */
  answer: Answer;
  footer: ReactNode;
  onPress: () => void;
}

export function PartnerAnswerCard({
  answer: { text: answerText, photoKey },
  footer,
  onPress,
}: PartnerAnswerCardProps): ReactElement {
  const partnerName = usePeople().partner.displayName;
  return (
    <TouchableCard accessibilityHint={t`Opens both answers`} onPress={onPress}>
      <SpacedRow>
        <SectionLabel>{t`${partnerName}'s answer today`}</SectionLabel>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </SpacedRow>
      <Row>
        {photoKey ? (
          <PhotoFrame $size={84} accessible role="img" aria-label={t`Photo`}>
            <Photo photoKey={photoKey} size="thumbnail" hasPlaceholder={false} />
          </PhotoFrame>
        ) : null}
        {answerText ? (
          <AppText variant={getSerifVariant(answerText)} numberOfLines={4}>
            {t`“${answerText}”`}
          </AppText>
        ) : null}
      </Row>
      {footer}
    </TouchableCard>
  );
}
