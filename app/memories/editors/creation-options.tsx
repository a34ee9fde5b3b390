import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { getRadius, getSize, getSpacing } from '@/constants/theme';

const Container = styled(Row)`
  align-self: stretch;
  align-items: stretch;
`;

const Option = styled(TouchableCard)`
  flex: 1;
  min-height: ${getSize('control')};
  padding: ${getSpacing('sm')} ${getSpacing('md')};
  flex-direction: row;
  align-items: center;
  justify-content: center;
  border-width: 0;
  border-radius: ${getRadius('control')};
`;

interface CreationOptionsProps {
  onCreateCapsule: () => void;
  onImportPhotos: () => void;
}

/** The alternatives to writing one memory. */
export function CreationOptions({
  onCreateCapsule,
  onImportPhotos,
}: CreationOptionsProps): ReactElement {
  return (
    <Container $gap="sm">
      <Option $tone="accent" aria-label={t`New time capsule`} onPress={onCreateCapsule}>
        <Icon name="hourglass-outline" color="accent" />
        <AppText variant="label" color="accent">{t`New time capsule`}</AppText>
      </Option>
      <Option $tone="primary" aria-label={t`Add old photos`} onPress={onImportPhotos}>
        <Icon name="albums-outline" color="primary" />
        <AppText variant="label" color="primary">{t`Add old photos`}</AppText>
      </Option>
    </Container>
  );
}
