import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { ErrorText } from '@/components/app-text';
import { Spinner } from '@/components/empty-state';
import { Column, WrappingRow } from '@/components/layout';
import { PhotoPermissionBanner } from '@/components/photos/photo-permission-banner';
import type { PhotoPickerState } from '@/components/photos/use-photo-picker';
import { PillButton } from '@/components/pill-button';

export function PhotoButtons({ picker }: { picker: PhotoPickerState }): ReactElement {
  return (
    <Column $gap="xs">
      <WrappingRow $gap="sm">
        <PillButton
          icon="image-outline"
          label={t`Add a photo`}
          color="primary"
          disabled={picker.isPending}
          onPress={() => picker.pickPhotos('library')}
        />
        <PillButton
          icon="camera-outline"
          label={t`Camera`}
          color="primary"
          disabled={picker.isPending}
          onPress={() => picker.pickPhotos('camera')}
        />
        {picker.isPending && <Spinner />}
      </WrappingRow>
      <ErrorText message={picker.errorMessage} />
      {picker.deniedSource && <PhotoPermissionBanner source={picker.deniedSource} />}
    </Column>
  );
}
