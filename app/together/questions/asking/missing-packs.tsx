import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { EmptyState, LoadingState } from '@/components/empty-state';
import { useQuestionPacks } from '@/hooks/use-question-packs';
import { useIsOnline } from '@/hooks/use-services';
import { describeError } from '@/services/api/error-messages';

/** Shown until this phone has loaded the packs once. */
export function MissingPacks(): ReactElement {
  const { isLoading, error, reloadPacks } = useQuestionPacks();
  const isOnline = useIsOnline();
  if (isLoading) return <LoadingState />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      message={
        isOnline && error
          ? describeError(error)
          : t`Connect once to get the packs. After that they work offline.`
      }
      action={{ label: t`Try again`, onPress: reloadPacks }}
    />
  );
}
