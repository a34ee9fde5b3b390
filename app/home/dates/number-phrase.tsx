import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import type { ColorName, TextVariant } from '@/constants/theme';

interface NumberPhraseProps {
  /** A translated message that contains `numberText`. */
  phrase: string;
  numberText: string;
  numberVariant: TextVariant;
  wordVariant: TextVariant;
  wordColor: ColorName;
}

/** Draws the number larger than the words around it, wherever a language places it. */
export function NumberPhrase({
  phrase,
  numberText,
  numberVariant,
  wordVariant,
  wordColor,
}: NumberPhraseProps): ReactElement {
  const [prefix, suffix] = phrase.split(numberText);
  const wordProps = { variant: wordVariant, color: wordColor, style: { lineHeight: undefined } };

  return (
    <AppText variant={numberVariant} color="primary">
      {prefix ? <AppText {...wordProps}>{prefix}</AppText> : null}
      {numberText}
      {suffix ? <AppText {...wordProps}>{suffix}</AppText> : null}
    </AppText>
  );
}
