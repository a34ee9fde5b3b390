import { Fragment, type ReactElement, type ReactNode } from 'react';

import { useFormatLocale } from '@/hooks/use-services';

/** Remounts `children` when the language changes, because messages are formatted without a hook. */
export function LanguageBoundary({ children }: { children: ReactNode }): ReactElement {
  return <Fragment key={useFormatLocale()}>{children}</Fragment>;
}
