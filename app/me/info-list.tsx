import type { ReactElement } from 'react';

import type { IconName } from '@/components/icon';
import { ListRow, RowGroup } from '@/components/list-row';
import type { Tone } from '@/constants/theme';

export interface InfoRow {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** A card of rows that explain and are not pressable. */
export function InfoList({ rows, tone }: { rows: InfoRow[]; tone?: Tone }): ReactElement {
  return (
    <RowGroup>
      {rows.map((row) => (
        <ListRow key={row.title} {...row} tone={tone} />
      ))}
    </RowGroup>
  );
}
