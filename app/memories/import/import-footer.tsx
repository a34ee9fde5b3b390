import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { Caption } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { getSpacing } from '@/constants/theme';

import type { ImportDraft } from './import-draft';
import { countPhotos, listIncludedGroups } from './photo-groups';
import { useConversion } from './use-photo-import';

const Container = styled(Column)`
  padding: ${getSpacing('md')} ${getSpacing('lg')};
`;

/** Runs the conversion, and shows its progress. */
function Conversion({ draft }: { draft: ImportDraft }): ReactElement {
  const { errorMessage, retryConversion } = useConversion();
  if (errorMessage) {
    return (
      <Banner
        icon="alert-circle-outline"
        tone="danger"
        message={errorMessage}
        action={{ label: t`Retry`, onPress: retryConversion }}
      />
    );
  }
  const convertedCount = countPhotos(draft.groups);
  const totalCount = convertedCount + draft.pendingFiles.length;
  const photoNumber = convertedCount + 1;
  const label = t`Preparing photo ${photoNumber} of ${totalCount}…`;
  return (
    <>
      <ProgressBar progress={convertedCount / totalCount} label={label} />
      <Caption aria-hidden isCentered>
        {label}
      </Caption>
    </>
  );
}

interface ImportFooterProps {
  draft: ImportDraft;
  isSubmitting: boolean;
  onSubmit: () => void;
}

export function ImportFooter({ draft, isSubmitting, onSubmit }: ImportFooterProps): ReactElement {
  const memoryCount = listIncludedGroups(draft.groups).length;
  return (
    <Container $gap="sm" style={{ marginBottom: useSafeAreaInsets().bottom }}>
      {draft.pendingFiles.length > 0 ? (
        <Conversion draft={draft} />
      ) : (
        <Button
          label={plural(memoryCount, {
            0: 'Add memories',
            one: 'Add # memory',
            other: 'Add # memories',
          })}
          isDisabled={memoryCount === 0 || isSubmitting}
          onPress={onSubmit}
        />
      )}
    </Container>
  );
}
