import { t } from '@lingui/core/macro';
import { Fragment, type ReactElement } from 'react';
import { Platform } from 'react-native';
import styled from 'styled-components/native';

import { AppText, Caption, SectionLabel } from '@/components/app-text';
import { Card } from '@/components/card';
import { CenteredColumn, Column, Row } from '@/components/layout';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { getColor, getRadius } from '@/constants/theme';
import { useNow, useToday } from '@/hooks/use-now';
import { buildQuestionContent } from '@/widgets/question-content';
import { buildWidgetContent, redactTypedText, type WidgetData } from '@/widgets/widget-content';

import { useWidgetData } from './use-widget-data';
import { getWidgetHelpText } from './widget-help-text';
import { HomeScreenPreview, LockScreenPreview, QuestionPreview } from './widget-previews';

const PreviewRow = styled(Row)`
  justify-content: space-evenly;
`;

const StepNumber = styled.View`
  width: 28px;
  height: 28px;
  align-items: center;
  justify-content: center;
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('primaryTint')};
`;

function PreviewCard({ data }: { data: WidgetData }): ReactElement {
  const isAndroid = Platform.OS === 'android';
  const content = buildWidgetContent(isAndroid ? redactTypedText(data) : data, useToday());
  const questionContent = buildQuestionContent(data, useNow());
  return (
    <Card>
      <CenteredColumn $gap="xs" accessible>
        <HomeScreenPreview size="medium" content={content} />
        <Caption>{t({ message: 'Medium', context: 'widget size' })}</Caption>
      </CenteredColumn>
      <PreviewRow>
        <CenteredColumn $gap="xs" accessible>
          <HomeScreenPreview size="small" content={content} />
          <Caption>{t({ message: 'Small', context: 'widget size' })}</Caption>
        </CenteredColumn>
        {!isAndroid && (
          <CenteredColumn $gap="xs" accessible>
            <LockScreenPreview content={content} />
            <Caption maxFontSizeMultiplier={1.2}>{t`Lock Screen`}</Caption>
          </CenteredColumn>
        )}
      </PreviewRow>
      <CenteredColumn $gap="xs" accessible>
        <QuestionPreview content={questionContent} />
        <Caption>{t`Daily question`}</Caption>
      </CenteredColumn>
    </Card>
  );
}

function StepsCard({ steps }: { steps: string[] }): ReactElement {
  return (
    <Card>
      <Column>
        {steps.map((step, index) => (
          <Row key={step} accessible>
            <StepNumber>
              <AppText variant="label" color="primary" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </AppText>
            </StepNumber>
            <AppText>{step}</AppText>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

export function WidgetHelpScreen(): ReactElement {
  const data = useWidgetData();
  const { sections, notes } = getWidgetHelpText();
  return (
    <Screen header={<BackHeader title={t`Widgets`} subtitle={t`Your days, at a glance`} />}>
      <ScrollBody>
        {data && <PreviewCard data={data} />}
        {sections.map(({ title, steps }) => (
          <Fragment key={title}>
            <SectionLabel>{title}</SectionLabel>
            <StepsCard steps={steps} />
          </Fragment>
        ))}
        {notes.map((note) => (
          <Caption key={note} isCentered>
            {note}
          </Caption>
        ))}
      </ScrollBody>
    </Screen>
  );
}
