import { Fragment, type ReactElement } from 'react';
import { Platform } from 'react-native';
import styled from 'styled-components/native';

import { AppText, Caption, SectionLabel } from '@/components/app-text';
import { Card } from '@/components/card';
import { CenteredColumn, Column, Row } from '@/components/layout';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { getColor, getRadius } from '@/constants/theme';
import { useToday } from '@/hooks/use-now';
import { buildWidgetContent, type WidgetContent } from '@/widgets/widget-content';

import { useWidgetData } from './use-widget-data';
import { HomeScreenPreview, LockScreenPreview } from './widget-previews';

const IOS_HELP = {
  hasLockScreenWidget: true,
  sections: [
    {
      title: 'Add to your Home Screen',
      steps: [
        'Touch and hold an empty spot on your Home Screen.',
        'Tap Edit, then Add Widget. On some iPhones, tap +.',
        'Find Twinleaf, choose a size and tap Add Widget.',
      ],
    },
    {
      title: 'Add to your Lock Screen',
      steps: [
        'Touch and hold your Lock Screen, then tap Customise.',
        'Tap the space for widgets and choose Twinleaf.',
      ],
    },
  ],
  refreshNote: 'The numbers change at midnight, even while Twinleaf is closed.',
};

const ANDROID_HELP = {
  hasLockScreenWidget: false,
  sections: [
    {
      title: 'Add to your home screen',
      steps: [
        'Touch and hold an empty spot on your home screen.',
        'Tap Widgets and find Twinleaf.',
        'Touch and hold the one you like, then drag it into place.',
      ],
    },
  ],
  refreshNote:
    'The numbers change soon after midnight, even while Twinleaf is closed. Battery saving can delay them.',
};

const HELP = Platform.OS === 'android' ? ANDROID_HELP : IOS_HELP;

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

function PreviewCard({ content }: { content: WidgetContent }): ReactElement {
  return (
    <Card>
      <CenteredColumn $gap="xs" accessible>
        <HomeScreenPreview size="medium" content={content} />
        <Caption>Medium</Caption>
      </CenteredColumn>
      <PreviewRow>
        <CenteredColumn $gap="xs" accessible>
          <HomeScreenPreview size="small" content={content} />
          <Caption>Small</Caption>
        </CenteredColumn>
        {HELP.hasLockScreenWidget && (
          <CenteredColumn $gap="xs" accessible>
            <LockScreenPreview content={content} />
            <Caption maxFontSizeMultiplier={1.2}>Lock Screen</Caption>
          </CenteredColumn>
        )}
      </PreviewRow>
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
  const today = useToday();
  return (
    <Screen header={<BackHeader title="Widgets" subtitle="Your days, at a glance" />}>
      <ScrollBody>
        {data && <PreviewCard content={buildWidgetContent(data, today)} />}
        {HELP.sections.map(({ title, steps }) => (
          <Fragment key={title}>
            <SectionLabel>{title}</SectionLabel>
            <StepsCard steps={steps} />
          </Fragment>
        ))}
        <Caption isCentered>{HELP.refreshNote}</Caption>
      </ScrollBody>
    </Screen>
  );
}
