import type { ReactElement } from 'react';

import type { IconName } from '@/components/icon';
import { ListRow, RowGroup } from '@/components/list-row';
import type { Tone } from '@/constants/theme';

export interface Fact {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** A card of rows that explain and are not pressable. */
export function FactList({ facts, tone }: { facts: Fact[]; tone?: Tone }): ReactElement {
  return (
    <RowGroup>
      {facts.map((fact) => (
        <ListRow key={fact.title} {...fact} tone={tone} />
      ))}
    </RowGroup>
  );
}
