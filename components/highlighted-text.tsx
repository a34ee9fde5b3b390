import { type ComponentProps, Fragment, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { getColor } from '@/constants/theme';
import { findMatchRanges } from '@/utils/search';

import { AppText } from './app-text';

/** The weight marks a match for those who cannot tell the colours apart. */
const Match = styled.Text`
  font-family: ${({ theme }) => theme.textVariants.bodyStrong.fontFamily};
  color: ${getColor('warning')};
  background-color: ${getColor('warningTint')};
`;

/** Shows `text` with the parts that match the search `query` marked. */
export function HighlightedText({
  text,
  query,
  ...textProps
}: { text: string; query: string } & ComponentProps<typeof AppText>): ReactElement {
  const ranges = findMatchRanges(text, query);
  if (ranges.length === 0) return <AppText {...textProps}>{text}</AppText>;
  return (
    <AppText {...textProps}>
      {text.slice(0, ranges[0]?.start)}
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          <Match testID="search-match">{text.slice(start, end)}</Match>
          {text.slice(end, ranges[index + 1]?.start)}
        </Fragment>
      ))}
    </AppText>
  );
}
