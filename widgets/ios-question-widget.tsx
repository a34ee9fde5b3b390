import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { QuestionPalette } from './ios-timeline';
import type { QuestionContent } from './question-content';

/** Empty in the neutral state and in WidgetKit's placeholder. */
export interface IosQuestionWidgetProps {
  content?: QuestionContent;
  palette?: QuestionPalette;
  url?: string;
}

/** Like `IosDayCountWidget`, this can use nothing from outside its body except `@expo/ui`. */
export function IosQuestionWidget(
  props: IosQuestionWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const { content, palette, url } = props;
  const serifFont = font({ size: 20, weight: 'semibold', design: 'serif' });

  if (!content || !palette || !url) {
    const appName = 'Twinleaf';
    return (
      <VStack
        modifiers={[containerBackground({ type: 'hierarchical', style: 'quinary' }, 'widget')]}
      >
        <Image
          systemName="leaf.fill"
          size={28}
          color="#7DB3E2"
          modifiers={[accessibilityHidden()]}
        />
        <Text modifiers={[serifFont]}>{appName}</Text>
      </VStack>
    );
  }

  const { primary, primaryTint, accentTint, text } = palette[environment.colorScheme ?? 'light'];
  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        padding({ all: 20 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
        containerBackground(
          {
            type: 'linearGradient',
            colors: [primaryTint, accentTint],
            startPoint: { x: 0, y: 0 },
            endPoint: { x: 1, y: 1 },
          },
          'widget',
        ),
        widgetURL(url),
      ]}
    >
      <HStack spacing={8}>
        <Image
          systemName="leaf.fill"
          size={16}
          color={primary}
          modifiers={[accessibilityHidden()]}
        />
        <Text
          modifiers={[
            font({ size: 13, weight: 'bold', design: 'rounded' }),
            foregroundStyle(primary),
          ]}
        >
          {content.title}
        </Text>
      </HStack>
      <Spacer minLength={4} />
      <Text modifiers={[serifFont, foregroundStyle(text), minimumScaleFactor(0.6)]}>
        {content.text}
      </Text>
    </VStack>
  );
}
