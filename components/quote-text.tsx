import type { ReactElement } from 'react';

import { countCharacters } from '@/utils/text';

import { AppText } from './app-text';

/** About seven lines of the serif on a phone of 390 points. */
const MAX_SERIF_LENGTH = 180;

interface QuoteTextProps {
  text: string;
  serifVariant?: 'serif' | 'serifSmall';
  numberOfLines?: number;
}

/** A partner's words, in the serif unless they are long. */
export function QuoteText({
  text,
  serifVariant = 'serif',
  numberOfLines,
}: QuoteTextProps): ReactElement {
  return (
    <AppText
      variant={countCharacters(text) > MAX_SERIF_LENGTH ? 'body' : serifVariant}
      numberOfLines={numberOfLines}
      selectable
    >
      {text}
    </AppText>
  );
}
