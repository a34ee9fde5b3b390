import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { PillButton } from '@/components/pill-button';

import type { PhotoPickerState } from './use-photo-picker';

interface PhotoSourceButtonsProps {
  picker: PhotoPickerState;
  libraryLabel: string;
}

/** The buttons that open the photo library and the camera. Place them in a row. */
export function PhotoSourceButtons({
  picker,
  libraryLabel,
}: PhotoSourceButtonsProps): ReactElement {
  return (
    <>
      <PillButton
        icon="images-outline"
        label={libraryLabel}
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
    </>
  );
}
