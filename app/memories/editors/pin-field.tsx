import { t } from '@lingui/core/macro';
import { type ReactElement, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ErrorText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import type { FormFieldProps } from '@/components/fields/text-field';
import { Column, WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { useFieldTask } from '@/hooks/use-field-tasks';
import { useAdapters } from '@/hooks/use-services';
import type { Coordinates, LocationFailure } from '@/services/platform/location';

import { MapPreview, PinPickerSheet } from '../place-map';

function LocationFailureBanner({ failure }: { failure: LocationFailure }): ReactElement {
  const { MapView, system } = useAdapters();
  const isDenied = failure === 'denied';
  const cause = isDenied ? t`Location access is off.` : t`Couldn't find where you are.`;
  const alternative = MapView ? t`Pick on the map, or skip it.` : t`Type the place, or skip it.`;
  return (
    <Banner
      icon="location-outline"
      message={`${cause} ${alternative}`}
      action={isDenied ? { label: t`Settings`, onPress: system.openSettings } : undefined}
    />
  );
}

/** The value is `Coordinates`, or null. `photoLocation` is offered, and never applied unasked. */
export function FormPinField<Values extends FieldValues, Output>({
  control,
  name,
  photoLocation,
}: FormFieldProps<Values, Output> & { photoLocation: Coordinates | null }): ReactElement {
  const { location, MapView } = useAdapters();
  const { field } = useController({ control, name });
  const pin: Coordinates | null = field.value;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const cancelLookupRef = useRef<() => void>(null);

  /** The latest choice holds, so it cancels a lookup that is still running. */
  function setPin(newPin: Coordinates | null): void {
    cancelLookupRef.current?.();
    setFailure(null);
    field.onChange(newPin);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  const lookupTask = useFieldTask(async () => {
    const cancellation = new Promise<null>((resolve) => {
      cancelLookupRef.current = () => resolve(null);
    });
    const result = await Promise.race([location.getCurrentPosition(), cancellation]);
    const hasFailed = typeof result === 'string';
    if (hasFailed) setFailure(result);
    else if (result) setPin(result);
    return !hasFailed;
  });

  return (
    <Column $gap="xs">
      {pin && <MapPreview pin={pin} label={t`Move pin`} onPress={openPicker} />}
      <WrappingRow $gap="sm">
        {photoLocation && !pin && (
          <PillButton
            icon="image-outline"
            label={t`Use the photo's location`}
            color="primary"
            onPress={() => setPin(photoLocation)}
          />
        )}
        <PillButton
          icon="navigate-outline"
          label={lookupTask.isPending ? t`Finding you…` : t`Use my location`}
          color="primary"
          disabled={lookupTask.isPending}
          onPress={lookupTask.startTask}
        />
        {MapView && !pin && (
          <PillButton
            icon="map-outline"
            label={t`Pick on map`}
            color="primary"
            onPress={openPicker}
          />
        )}
        {pin && <PillButton icon="close" label={t`Remove pin`} onPress={() => setPin(null)} />}
      </WrappingRow>
      {failure && <LocationFailureBanner failure={failure} />}
      <ErrorText message={lookupTask.errorMessage} />
      {isPickerOpen && (
        <PinPickerSheet initialPin={pin} onPick={setPin} onClose={() => setIsPickerOpen(false)} />
      )}
    </Column>
  );
}
