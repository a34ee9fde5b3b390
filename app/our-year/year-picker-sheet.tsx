import { t } from '@lingui/core/macro';
import range from 'lodash/range';
import type { ReactElement } from 'react';

import { Icon } from '@/components/icon';
import { ListRow, RowGroup } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { useCouple } from '@/hooks/use-couple';

import { formatYearRange, formatYearTitle, getRelationshipYear } from './relationship-years';

interface YearPickerSheetProps {
  yearCount: number;
  selectedYearNumber: number;
  /** The caller unmounts the sheet. */
  onSelect: (yearNumber: number) => void;
  onClose: () => void;
}

export function YearPickerSheet({
  yearCount,
  selectedYearNumber,
  onSelect,
  onClose,
}: YearPickerSheetProps): ReactElement {
  const { startDate } = useCouple();
  const years = range(yearCount, 0).map((yearNumber) => getRelationshipYear(startDate, yearNumber));
  return (
    <Sheet title={t`Choose a year`} onClose={onClose}>
      <RowGroup>
        {years.map((year) => (
          <ListRow
            key={year.yearNumber}
            title={formatYearTitle(year)}
            subtitle={formatYearRange(year)}
            trailing={
              year.yearNumber === selectedYearNumber && <Icon name="checkmark" color="primary" />
            }
            onPress={() => onSelect(year.yearNumber)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
