import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  shapes,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { DayCountPalette } from './ios-timeline';
import type { WidgetContent } from './widget-content';

/** Empty in the neutral state and in WidgetKit's placeholder. UserDefaults cannot store null. */
export interface IosDayCountWidgetProps {
  content?: WidgetContent;
  palette?: DayCountPalette;
  /** Replaces `content` once the timeline has run out. */
  expiryMessage?: string;
}

/**
 * Babel turns this function into a string that the widget extension evaluates, with the exports of
 * `@expo/ui` as globals. It can therefore use nothing else from outside its body.
 */
export function IosDayCountWidget(
  props: IosDayCountWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const { content, palette, expiryMessage } = props;
  const isLockScreen = environment.widgetFamily.startsWith('accessory');
  const systemBackground = containerBackground(
    isLockScreen ? '#00000000' : { type: 'hierarchical', style: 'quinary' },
    'widget',
  );

  if (expiryMessage) {
    return (
      <VStack modifiers={[padding({ all: isLockScreen ? 6 : 20 }), systemBackground]}>
        <Text
          modifiers={[
            font({ size: isLockScreen ? 11 : 18, weight: 'semibold', design: 'serif' }),
            multilineTextAlignment('center'),
            minimumScaleFactor(0.6),
          ]}
        >
          {expiryMessage}
        </Text>
      </VStack>
    );
  }

  if (!content || !palette) {
    const appName = 'Twinleaf';
    return (
      <VStack spacing={8} modifiers={[systemBackground, accessibilityLabel(appName)]}>
        <Image systemName="leaf.fill" size={28} color="#7DB3E2" />
        {!isLockScreen && (
          <Text modifiers={[font({ size: 18, weight: 'semibold', design: 'serif' })]}>
            {appName}
          </Text>
        )}
      </VStack>
    );
  }

  const renderDayCount = (size: number): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: 'semibold', design: 'serif' }),
        lineLimit(1),
        minimumScaleFactor(0.4),
      ]}
    >
      {content.dayCount}
    </Text>
  );

  if (isLockScreen) {
    return (
      <VStack modifiers={[padding({ horizontal: 4 }), systemBackground]}>
        {renderDayCount(34)}
      </VStack>
    );
  }

  const colors = palette[environment.colorScheme ?? 'light'];
  const fillColumn = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' });
  // A tinted Home Screen draws all opaque views in one colour, so a card would hide its own text.
  const cardColor = environment.widgetRenderingMode === 'fullColor' ? colors.surface : '#00000000';

  const renderLabel = (text: string, color: string, size: number, maxLines = 1): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: 'bold', design: 'rounded' }),
        foregroundStyle(color),
        lineLimit(maxLines),
        minimumScaleFactor(0.8),
      ]}
    >
      {text}
    </Text>
  );

  return (
    <HStack
      spacing={0}
      modifiers={[
        padding({ all: 8 }),
        containerBackground(
          {
            type: 'linearGradient',
            colors: [colors.primaryTint, colors.accentTint],
            startPoint: { x: 0, y: 0 },
            endPoint: { x: 1, y: 1 },
          },
          'widget',
        ),
      ]}
    >
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[foregroundStyle(colors.primary), padding({ all: 12 }), fillColumn]}
      >
        <Image
          systemName="leaf.fill"
          size={20}
          color={colors.primary}
          modifiers={[accessibilityHidden()]}
        />
        <Spacer minLength={0} />
        {renderDayCount(40)}
        {renderLabel(content.dayCountLabel, colors.textMuted, 13)}
      </VStack>
      {environment.widgetFamily === 'systemMedium' && (
        <VStack
          alignment="leading"
          spacing={0}
          modifiers={[
            padding({ all: 12 }),
            fillColumn,
            background(cardColor, shapes.roundedRectangle({ cornerRadius: 18 })),
          ]}
        >
          <Image
            systemName="gift"
            size={20}
            color={colors.accent}
            modifiers={[accessibilityHidden()]}
          />
          <Spacer minLength={0} />
          {renderLabel(content.anniversaryTitle, colors.text, 13, 2)}
          {renderLabel(content.anniversaryCountdown, colors.accent, 18)}
          {renderLabel(content.anniversaryDate, colors.textMuted, 13)}
        </VStack>
      )}
    </HStack>
  );
}
