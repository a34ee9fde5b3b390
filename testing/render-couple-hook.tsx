import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { CoupleSessionContext } from '@/hooks/use-couple-session';

/** `session` is a result of `TestEnvironment.startCoupleSession`. */
export function renderCoupleHook<Result>(session, useHook: () => Result) {
  return renderHook(useHook, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={session.services.queryClient}>
        <CoupleSessionContext value={session}>{children}</CoupleSessionContext>
      </QueryClientProvider>
    ),
  });
}
