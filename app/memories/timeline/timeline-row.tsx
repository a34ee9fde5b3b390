import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { Column, FlexColumn, Row } from '@/components/layout';
import { getColor, getRadius, getSpacing } from '@/constants/theme';

const Container = styled(Column)`
  padding-bottom: ${getSpacing('md')};
`;

const Line = styled.View`
  position: absolute;
  top: 0;
  bottom: 0;
  left: 5px;
  width: 2px;
  background-color: ${getColor('border')};
`;

const Dot = styled.View`
  width: 12px;
  height: 12px;
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('primary')};
`;

const YearPill = styled.View`
  align-self: flex-start;
  padding: ${getSpacing('sm')} ${getSpacing('md')};
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('primary')};
`;

/** Pass `year` for the first row of each year. */
export function TimelineRow({
  year,
  children,
}: {
  year?: number;
  children: ReactNode;
}): ReactElement {
  return (
    <Container>
      <Line />
      {year ? (
        <YearPill>
          <AppText variant="label" color="onPrimary" role="heading">
            {year}
          </AppText>
        </YearPill>
      ) : null}
      <Row>
        <Dot />
        <FlexColumn>{children}</FlexColumn>
      </Row>
    </Container>
  );
}
