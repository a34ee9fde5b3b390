import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { EditorSheet } from '@/components/editor-sheet';
import { FormDateField } from '@/components/fields/date-field';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useToday } from '@/hooks/use-now';
import { describeErrorCode } from '@/services/api/error-messages';
import { buildStartDateMutation } from '@/services/outbox/outbox-entry';

export function StartDateSheet({
  startDate: currentStartDate,
  onClose,
}: {
  startDate: string;
  onClose: () => void;
}): ReactElement {
  const { outbox } = useCoupleSession();
  // The partner can change the date while the sheet is open.
  const [startDate] = useState(currentStartDate);
  const today = useToday();
  const schema = object({
    // An unchanged date can be after `today` if the partner set it in another time zone.
    date: string()
      .required()
      .test(
        'not-after-today',
        describeErrorCode('invalid_start_date'),
        (date) => date === startDate || date <= today,
      ),
  });
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { date: startDate } });

  async function saveStartDate({ date }: { date: string }): Promise<void> {
    if (date !== startDate) await outbox.enqueueMutation(buildStartDateMutation(date, startDate));
  }

  return (
    <EditorSheet title={t`Start date`} form={form} onSave={saveStartDate} onClose={onClose}>
      <FormDateField
        control={form.control}
        name="date"
        label={t`Together since`}
        hint={t`This is day 1. It changes for both of you.`}
        maxDate={today}
      />
    </EditorSheet>
  );
}
