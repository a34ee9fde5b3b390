/** The library calls these functions without React and draws the result, so they use no hooks. */
import type { ReactElement } from 'react';
import {
  FlexWidget,
  type FlexWidgetStyle,
  type HexColor,
  SvgWidget,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import { LOGO_SVG } from '@/constants/logo';
import type { ColorName, TextVariant, Theme } from '@/constants/theme';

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

interface AndroidWidgetProps {
  theme: Theme;
  size: 'small' | 'medium';
  /** null in the neutral state. */
  content: WidgetContent | null;
}

const COLUMN_STYLE: FlexWidgetStyle = { flex: 1, width: 0, height: 'match_parent', padding: 12 };

function Label({ theme, text, variant, color, maxLines = 1, style }: LabelProps): ReactElement {
  const { fontFamily, fontSize } = theme.textVariants[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily, fontSize, color: theme.colors[color] as HexColor, ...style }}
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

function NeutralColumn({ theme }: { theme: Theme }): ReactElement {
  return (
    <FlexWidget style={{ ...COLUMN_STYLE, alignItems: 'center', justifyContent: 'center' }}>
      <SvgWidget svg={LOGO_SVG} style={{ width: 44, height: 44 }} />
      <Label theme={theme} text="Twinleaf" variant="title" color="text" />
    </FlexWidget>
  );
}

/** The widget is drawn as one image, so TalkBack reads only this label. */
function buildAccessibilityLabel({ size, content }: AndroidWidgetProps): string {
  if (!content) return 'Twinleaf';
  const { dayCountAccessibilityLabel, anniversaryTitle, anniversaryCountdown } = content;
  if (size === 'small') return dayCountAccessibilityLabel;
  return [dayCountAccessibilityLabel, anniversaryTitle, anniversaryCountdown].join('\n');
}

export function AndroidWidget(props: AndroidWidgetProps): ReactElement {
  const { theme, size, content } = props;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={buildAccessibilityLabel(props)}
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
    >
      {content ? (
        <DayCountColumn theme={theme} content={content} />
      ) : (
        <NeutralColumn theme={theme} />
      )}
      {content && size === 'medium' && <AnniversaryColumn theme={theme} content={content} />}
    </FlexWidget>
  );
}
