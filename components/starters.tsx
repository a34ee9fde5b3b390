import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { getSpacing } from '@/constants/theme';

import type { IconName } from './icon';
import { PillButton } from './pill-button';

const PillRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: ${getSpacing('sm')};
`;

export interface Starter {
  title: string;
  icon: IconName;
}

/** Suggested first records for an empty list. */
export function Starters<Item extends Starter>({
  starters,
  onSelect,
}: {
  starters: Item[];
  onSelect: (starter: Item) => void;
}): ReactElement {
  return (
    <PillRow>
      {starters.map((starter) => (
        <PillButton
          key={starter.title}
          label={starter.title}
          icon={starter.icon}
          iconColor="accent"
          onPress={() => onSelect(starter)}
        />
      ))}
    </PillRow>
  );
}
