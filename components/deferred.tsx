import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a later render, so that they do not delay the screen's first frame. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
