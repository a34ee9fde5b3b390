import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import { type ColorName, getTextColorStyles, type TextVariant } from '@/constants/theme';

/** Text that is already large, or has a fixed slot, grows less with the system's text size. */
const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  tab: 1.1,
  hero: 1.1,
  display: 1.3,
  serif: 1.6,
};

const styles = StyleSheet.create({ text: { flexShrink: 1 }, centered: { textAlign: 'center' } });

/** A longer title takes more than two lines in the display size. */
const MAX_DISPLAY_LENGTH = 28;

export function getTitleVariant(title: string): TextVariant {
  return title.length > MAX_DISPLAY_LENGTH ? 'serif' : 'display';
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALES[variant] ?? 2}
      style={[
        theme.textVariants[variant],
        getTextColorStyles(theme.colors)[color],
        styles.text,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

/** Small, muted text. */
export function Caption(props: AppTextProps): ReactElement {
  return <AppText variant="caption" color="textMuted" {...props} />;
}

export function SectionLabel(props: AppTextProps): ReactElement {
  return <AppText variant="label" color="textMuted" role="heading" {...props} />;
}

export function ErrorText({ message }: { message?: string }): ReactElement | null {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <AppText variant="label" color="danger" role="alert" accessibilityLiveRegion="polite">
      {message}
    </AppText>
  );
}
