import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { ErrorText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { CenteredColumn, Column, WrappingRow } from '@/components/layout';
import { PhotoPermissionBanner } from '@/components/photos/photo-permission-banner';
import { PillButton } from '@/components/pill-button';
import { ProgressBar } from '@/components/progress-bar';
import type { Person } from '@/hooks/use-couple';

import type { ProfilePhotoPicker } from './use-profile-photo-picker';

interface ProfilePhotoFieldProps {
  /** The viewer, with the name and photo that the form holds. */
  person: Person;
  picker: ProfilePhotoPicker;
  onRemove: () => void;
}

export function ProfilePhotoField({
  person,
  picker,
  onRemove,
}: ProfilePhotoFieldProps): ReactElement {
  return (
    <Column $gap="sm">
      <CenteredColumn $gap="xs">
        <Avatar person={person} size={96} />
        <WrappingRow $gap="sm" style={{ justifyContent: 'center' }}>
          <PillButton
            icon="images-outline"
            label={person.photoKey ? t`Change photo` : t`Add a photo`}
            color="primary"
            disabled={picker.isPending}
            onPress={() => picker.pickPhotos('library')}
          />
          <PillButton
            icon="camera-outline"
            aria-label={t`Take a photo`}
            color="primary"
            disabled={picker.isPending}
            onPress={() => picker.pickPhotos('camera')}
          />
          {person.photoKey ? (
            <PillButton
              icon="trash-outline"
              aria-label={t`Remove photo`}
              color="danger"
              onPress={onRemove}
            />
          ) : null}
        </WrappingRow>
      </CenteredColumn>
      {picker.uploadProgress !== null && (
        <ProgressBar progress={picker.uploadProgress} label={t`Uploading photo`} />
      )}
      {picker.deniedSource && <PhotoPermissionBanner source={picker.deniedSource} />}
      <ErrorText message={picker.errorMessage} />
    </Column>
  );
}
