/** Likenesses of the layouts in `widgets/`, which only the phone's launcher can draw. */
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { TintGradient } from '@/components/card';
import { Row, Spacer } from '@/components/layout';
import { Logo } from '@/components/logo';
import { getColor, getRadius, getSpacing } from '@/constants/theme';
import type { QuestionContent } from '@/widgets/question-content';
import type { WidgetContent } from '@/widgets/widget-content';

const SmallFrame = styled.View`
  width: 150px;
  height: 150px;
  flex-direction: row;
  padding: ${getSpacing('sm')};
  border-radius: ${getRadius('sheet')};
  overflow: hidden;
`;

const MediumFrame = styled(SmallFrame)`
  width: 100%;
  max-width: 330px;
`;

/** The launcher shrinks a long question to fit. This frame grows instead. */
const QuestionFrame = styled(MediumFrame)`
  height: auto;
  min-height: 150px;
  flex-direction: column;
  justify-content: space-between;
  gap: ${getSpacing('sm')};
  padding: 20px;
`;

const DayCountColumn = styled.View`
  flex: 1;
  padding: ${getSpacing('md')};
`;

const AnniversaryColumn = styled(DayCountColumn)`
  justify-content: center;
  border-radius: ${getRadius('card')};
  background-color: ${getColor('surface')};
`;

const LockScreenFrame = styled.View`
  width: 84px;
  height: 84px;
  align-items: center;
  justify-content: center;
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('border')};
`;

/** A widget has a fixed size, so its text ignores the system's text size. */
const FIXED_TEXT = { allowFontScaling: false, numberOfLines: 1, style: { flexShrink: 0 } };

export function HomeScreenPreview({
  size,
  content,
}: {
  size: 'small' | 'medium';
  content: WidgetContent;
}): ReactElement {
  const Frame = size === 'small' ? SmallFrame : MediumFrame;
  return (
    <Frame>
      <TintGradient />
      <DayCountColumn>
        <Logo size={24} />
        <Spacer />
        <AppText {...FIXED_TEXT} variant="display" color="primary" adjustsFontSizeToFit>
          {content.dayCount}
        </AppText>
        <AppText {...FIXED_TEXT} variant="label" color="textMuted" numberOfLines={2}>
          {content.dayCountLabel}
        </AppText>
      </DayCountColumn>
      {size === 'medium' && (
        <AnniversaryColumn>
          <AppText {...FIXED_TEXT} variant="label" numberOfLines={2}>
            {content.anniversaryTitle}
          </AppText>
          <AppText {...FIXED_TEXT} variant="title" color="accent" numberOfLines={2}>
            {content.anniversaryCountdown}
          </AppText>
          <AppText {...FIXED_TEXT} variant="label" color="textMuted">
            {content.anniversaryDate}
          </AppText>
        </AnniversaryColumn>
      )}
    </Frame>
  );
}

export function QuestionPreview({ content }: { content: QuestionContent }): ReactElement {
  return (
    <QuestionFrame>
      <TintGradient />
      <Row $gap="sm">
        <Logo size={24} />
        <AppText {...FIXED_TEXT} variant="label" color="primary">
          {content.title}
        </AppText>
      </Row>
      <AppText variant="serif" allowFontScaling={false}>
        {content.text}
      </AppText>
    </QuestionFrame>
  );
}

export function LockScreenPreview({ content }: { content: WidgetContent }): ReactElement {
  return (
    <LockScreenFrame>
      <AppText {...FIXED_TEXT} variant="serif">
        {content.dayCount}
      </AppText>
    </LockScreenFrame>
  );
}
