import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native';
import { useTheme } from 'styled-components/native';

import { findMatchRanges } from '@/utils/search';

import { AppText } from './app-text';

/** Shows `text` with the parts that match the search `query` marked. */
export function HighlightedText({
  text,
  query,
  ...textProps
}: { text: string; query: string } & ComponentProps<typeof AppText>): ReactElement {
  const { colors, textVariants } = useTheme();
  const ranges = findMatchRanges(text, query);
  if (ranges.length === 0) return <AppText {...textProps}>{text}</AppText>;

  // The weight marks a match for those who cannot tell the colours apart.
  const { fontFamily, fontWeight } = textVariants.bodyStrong;
  const matchStyle = {
    fontFamily,
    fontWeight,
    color: colors.warning,
    backgroundColor: colors.warningTint,
  };
  return (
    <AppText {...textProps}>
      {text.slice(0, ranges[0]?.start)}
      {ranges.flatMap(({ start, end }, index) => [
        <Text key={index} testID="search-match" style={matchStyle}>
          {text.slice(start, end)}
        </Text>,
        text.slice(end, ranges[index + 1]?.start),
      ])}
    </AppText>
  );
}
