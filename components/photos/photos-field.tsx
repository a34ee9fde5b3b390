import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect, useRef } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Caption } from '@/components/app-text';
import { FieldFrame } from '@/components/fields/field-frame';
import type { FormFieldProps } from '@/components/fields/text-field';
import { Column, WrappingRow } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { isLocalPhotoKey } from '@/services/outbox/photo-keys';
import type { PhotoMetadata } from '@/services/platform/exif';
import type { ConversionProgress } from '@/services/platform/photo-picker';

import { PhotoPermissionBanner } from './photo-permission-banner';
import { PhotoSourceButtons } from './photo-source-buttons';
import { PhotoStrip } from './photo-strip';
import { usePhotoPicker } from './use-photo-picker';

/** `progress` is null while the system's picker is still handing over the files. */
function ImportProgress({ progress }: { progress: ConversionProgress | null }): ReactElement {
  const { convertedCount = 0, totalCount = 1 } = progress ?? {};
  const photoNumber = convertedCount + 1;
  const label = progress ? t`Adding photo ${photoNumber} of ${totalCount}…` : t`Adding photos…`;
  return (
    <Column $gap="xs">
      <ProgressBar progress={convertedCount / totalCount} label={label} />
      <Caption aria-hidden>{label}</Caption>
    </Column>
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

interface PhotosFieldProps {
  maxCount: number;
  /** Called for each picked photo, before the value changes. */
  onPhotoImported?: (photoKey: string, metadata: PhotoMetadata) => void;
}

/** The value is an array of photo keys, cover first. If `maxCount` is 1, picking replaces it. */
export function FormPhotosField<Values extends FieldValues, Output>({
  control,
  name,
  maxCount,
  onPhotoImported,
}: FormFieldProps<Values, Output> & PhotosFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const photoKeys: string[] = field.value;
  const importPhoto = usePhotoImport(photoKeys);
  const isSingle = maxCount === 1;
  const keptCount = isSingle ? 0 : photoKeys.length;
  // The user can remove or reorder photos while others are being converted.
  const latestKeysRef = useRef(photoKeys);
  useEffect(() => {
    latestKeysRef.current = photoKeys;
  });
  const picker = usePhotoPicker({
    maxCount,
    remainingCount: maxCount - keptCount,
    async onPicked(photos) {
      const newKeys = [];
      for (const { uri, ...metadata } of photos) {
        const photoKey = await importPhoto(uri);
        newKeys.push(photoKey);
        onPhotoImported?.(photoKey, metadata);
      }
      field.onChange(isSingle ? newKeys : [...latestKeysRef.current, ...newKeys]);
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
      {picker.isPending && <ImportProgress progress={picker.progress} />}
      <WrappingRow $gap="sm">
        <PhotoSourceButtons
          picker={picker}
          libraryLabel={isSingle ? t`Choose a photo` : t`Add photos`}
        />
        {keptCount > 0 && (
          <Caption>
            {keptCount} / {maxCount}
          </Caption>
        )}
      </WrappingRow>
      {picker.deniedSource && <PhotoPermissionBanner source={picker.deniedSource} />}
    </FieldFrame>
  );
}
