/** The library calls these functions without React and draws the result, so they use no hooks. */
import type { ReactElement } from 'react';
import {
  FlexWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  type HexColor,
  SvgWidget,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import { LOGO_SVG } from '@/constants/logo';
import type { ColorName, TextVariant, Theme } from '@/constants/theme';

import { QUESTION_URL, type QuestionContent } from './question-content';
import type { WidgetContent } from './widget-content';

interface LabelProps {
  theme: Theme;
  text: string;
  variant: TextVariant;
  color: ColorName;
  maxLines?: number;
  style?: TextWidgetStyle;
}

interface ColumnProps {
  theme: Theme;
  content: WidgetContent;
}

interface FrameProps extends FlexWidgetProps {
  theme: Theme;
  /** The widget is drawn as one image, so TalkBack reads only this label. */
  accessibilityLabel: string;
}

const APP_NAME = 'Twinleaf';
const COLUMN_STYLE: FlexWidgetStyle = { flex: 1, width: 0, height: 'match_parent', padding: 12 };

function Label({ theme, text, variant, color, maxLines = 1, style }: LabelProps): ReactElement {
  const { fontFamily, fontWeight, fontSize } = theme.textVariants[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily, fontWeight, fontSize, color: theme.colors[color] as HexColor, ...style }}
    />
  );
}

function DayCountColumn({ theme, content }: ColumnProps): ReactElement {
  return (
    <FlexWidget style={COLUMN_STYLE}>
      <SvgWidget svg={LOGO_SVG} style={{ width: 24, height: 24 }} />
      <FlexWidget style={{ flex: 1 }} />
      <Label
        theme={theme}
        text={content.dayCount}
        variant="display"
        color="primary"
        style={{ width: 'match_parent', height: 44, adjustsFontSizeToFit: true }}
      />
      <Label theme={theme} text={content.dayCountLabel} variant="label" color="textMuted" />
    </FlexWidget>
  );
}

function AnniversaryColumn({ theme, content }: ColumnProps): ReactElement {
  const backgroundColor = theme.colors.surface as HexColor;
  return (
    <FlexWidget
      style={{
        ...COLUMN_STYLE,
        justifyContent: 'center',
        backgroundColor,
        borderRadius: theme.radii.card,
      }}
    >
      <Label
        theme={theme}
        text={content.anniversaryTitle}
        variant="label"
        color="text"
        maxLines={2}
      />
      <Label theme={theme} text={content.anniversaryCountdown} variant="title" color="accent" />
      <Label theme={theme} text={content.anniversaryDate} variant="label" color="textMuted" />
    </FlexWidget>
  );
}

function Frame({ theme, ...props }: FrameProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        padding: theme.spacing.sm,
        borderRadius: theme.radii.sheet,
        backgroundGradient: {
          from: theme.colors.primaryTint as HexColor,
          to: theme.colors.accentTint as HexColor,
          orientation: 'TL_BR',
        },
      }}
      {...props}
    />
  );
}

export function NeutralWidget({ theme }: { theme: Theme }): ReactElement {
  return (
    <Frame theme={theme} accessibilityLabel={APP_NAME}>
      <FlexWidget style={{ ...COLUMN_STYLE, alignItems: 'center', justifyContent: 'center' }}>
        <SvgWidget svg={LOGO_SVG} style={{ width: 44, height: 44 }} />
        <Label theme={theme} text={APP_NAME} variant="title" color="text" />
      </FlexWidget>
    </Frame>
  );
}

export function DayCountWidget({
  theme,
  size,
  content,
}: ColumnProps & { size: 'small' | 'medium' }): ReactElement {
  const labelLines = [content.dayCountAccessibilityLabel];
  if (size === 'medium') labelLines.push(content.anniversaryTitle, content.anniversaryCountdown);
  return (
    <Frame theme={theme} accessibilityLabel={labelLines.join('\n')}>
      <DayCountColumn theme={theme} content={content} />
      {size === 'medium' && <AnniversaryColumn theme={theme} content={content} />}
    </Frame>
  );
}

export function QuestionWidget({
  theme,
  content,
}: {
  theme: Theme;
  content: QuestionContent;
}): ReactElement {
  return (
    <Frame
      theme={theme}
      accessibilityLabel={[content.title, content.text].join('\n')}
      clickAction="OPEN_URI"
      clickActionData={{ uri: QUESTION_URL }}
    >
      <FlexWidget style={COLUMN_STYLE}>
        <FlexWidget
          style={{ flexDirection: 'row', alignItems: 'center', marginBottom: theme.spacing.sm }}
        >
          <SvgWidget
            svg={LOGO_SVG}
            style={{ width: 24, height: 24, marginRight: theme.spacing.sm }}
          />
          <Label theme={theme} text={content.title} variant="label" color="primary" />
        </FlexWidget>
        <FlexWidget style={{ flex: 1, width: 'match_parent', height: 0 }}>
          <Label
            theme={theme}
            text={content.text}
            variant="serif"
            color="text"
            maxLines={5}
            style={{ width: 'match_parent', height: 'match_parent', adjustsFontSizeToFit: true }}
          />
        </FlexWidget>
      </FlexWidget>
    </Frame>
  );
}
