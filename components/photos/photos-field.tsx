import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Card } from '@/components/card';
import { Spinner } from '@/components/empty-state';
import { FieldFrame } from '@/components/fields/field-frame';
import type { FormFieldProps } from '@/components/fields/text-field';
import { WrappingRow } from '@/components/layout';
import { Overlay } from '@/components/overlay';
import { PillButton } from '@/components/pill-button';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { isLocalPhotoKey } from '@/services/outbox/photo-keys';

import { PhotoPermissionBanner } from './photo-permission-banner';
import { PhotoStrip } from './photo-strip';
import { usePhotoPicker } from './use-photo-picker';

const ProgressCard = styled(Card)`
  align-self: center;
`;

/** Covers the editor, so that it is not saved without the photos that are being converted. */
function ImportProgressOverlay(): ReactElement {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <Overlay isVisible={isVisible} placement="center" onRequestClose={() => setIsVisible(false)}>
      <ProgressCard role="status" aria-modal>
        <Spinner />
        <AppText variant="bodyStrong">{t`Adding photos…`}</AppText>
      </ProgressCard>
    </Overlay>
  );
}

/** Returns `importPhoto`. Unmounting deletes the editor's files that no write or draft uses. */
function usePhotoImport(photoKeys: string[]): (temporaryUri: string) => Promise<string> {
  const { photos } = useCoupleSession();
  const localKeysRef = useRef(photoKeys.filter(isLocalPhotoKey));
  useEffect(() => {
    const localKeys = localKeysRef.current;
    const releaseFiles = photos.retainFiles(localKeys);
    return () => {
      releaseFiles();
      void photos.deleteUnusedFiles(localKeys);
    };
  }, [photos]);

  return async (temporaryUri) => {
    const localKey = await photos.importPhoto(temporaryUri);
    localKeysRef.current.push(localKey);
    return localKey;
  };
}

/** The value is an array of photo keys, cover first. If `maxCount` is 1, picking replaces it. */
export function FormPhotosField<Values extends FieldValues, Output>({
  control,
  name,
  maxCount,
}: FormFieldProps<Values, Output> & { maxCount: number }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const photoKeys: string[] = field.value;
  const importPhoto = usePhotoImport(photoKeys);
  const isSingle = maxCount === 1;
  const keptKeys = isSingle ? [] : photoKeys;
  const picker = usePhotoPicker({
    maxCount,
    remainingCount: maxCount - keptKeys.length,
    async onPicked(uris) {
      field.onChange([...keptKeys, ...(await Promise.all(uris.map(importPhoto)))]);
    },
  });

  function handleStripChange(newPhotoKeys: string[]): void {
    picker.clearRejections();
    field.onChange(newPhotoKeys);
  }

  return (
    <FieldFrame
      label={isSingle ? t`Photo` : t`Photos`}
      errorMessage={picker.errorMessage ?? fieldState.error?.message}
    >
      {photoKeys.length > 0 && <PhotoStrip photoKeys={photoKeys} onChange={handleStripChange} />}
      <WrappingRow $gap="sm">
        <PillButton
          icon="images-outline"
          label={isSingle ? t`Choose a photo` : t`Add photos`}
          color="primary"
          onPress={() => picker.pickPhotos('library')}
        />
        <PillButton
          icon="camera-outline"
          label={t`Camera`}
          color="primary"
          onPress={() => picker.pickPhotos('camera')}
        />
        {keptKeys.length > 0 && (
          <Caption>
            {keptKeys.length} / {maxCount}
          </Caption>
        )}
      </WrappingRow>
      {picker.deniedSource && <PhotoPermissionBanner source={picker.deniedSource} />}
      {picker.isPending && <ImportProgressOverlay />}
    </FieldFrame>
  );
}
