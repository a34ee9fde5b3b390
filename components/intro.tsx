import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import { getSpacing } from '@/constants/theme';

import { AppText } from './app-text';
import { CenteredColumn } from './layout';

const Container = styled(CenteredColumn)`
  padding: ${getSpacing('sm')} 0;
`;

/** The artwork, serif title and explanation that open a screen with one task. */
export function Intro({
  artwork,
  title,
  message,
}: {
  artwork: ReactNode;
  title: string;
  message: string;
}): ReactElement {
  return (
    <Container $gap="sm">
      {artwork}
      <AppText variant="serif" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
    </Container>
  );
}
