import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { ErrorText } from '@/components/app-text';
import { Spinner } from '@/components/empty-state';
import { Column, WrappingRow } from '@/components/layout';
import { PhotoPermissionBanner } from '@/components/photos/photo-permission-banner';
import { PhotoSourceButtons } from '@/components/photos/photo-source-buttons';
import type { PhotoPickerState } from '@/components/photos/use-photo-picker';

export function PhotoButtons({ picker }: { picker: PhotoPickerState }): ReactElement {
  return (
    <Column $gap="xs">
      <WrappingRow $gap="sm">
        <PhotoSourceButtons picker={picker} libraryLabel={t`Add a photo`} />
        {picker.isPending && <Spinner />}
      </WrappingRow>
      <ErrorText message={picker.errorMessage} />
      {picker.deniedSource && <PhotoPermissionBanner source={picker.deniedSource} />}
    </Column>
  );
}
