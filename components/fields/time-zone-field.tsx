import { t } from '@lingui/core/macro';
import { rawTimeZones } from '@vvo/tzdb';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { formatTimeZone } from '@/utils/date-format';
import { getDisplayNames } from '@/utils/display-names';
import { findSupportedTimeZone } from '@/utils/time-zones';

import { type Option, OptionSheet } from './option-sheet';
import { SelectField } from './select-field';
import type { FormFieldProps } from './text-field';

function buildTimeZoneOptions(): Option[] {
  const { countries } = getDisplayNames();
  return rawTimeZones.map((zone) => ({
    id: zone.name,
    title: formatTimeZone(zone.name),
    subtitle: countries[zone.countryCode] ?? zone.countryName,
    keywords: [
      zone.countryName,
      zone.alternativeName,
      ...zone.mainCities,
      ...zone.group.map(formatTimeZone),
    ].join(' '),
  }));
}

export function FormTimeZoneField<Values extends FieldValues, Output>({
  control,
  name,
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t`Time zone`}
        hint={t`Your days are counted in this time zone.`}
        icon="globe-outline"
        valueText={formatTimeZone(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t`Time zone`}
          searchPlaceholder={t`Search cities and countries`}
          options={buildTimeZoneOptions()}
          selectedId={value}
          onSelect={(timeZone) => {
            onChange(findSupportedTimeZone(timeZone) ?? value);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
