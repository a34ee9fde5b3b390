import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { type InferType, object, string } from 'yup';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { useConfirm } from '@/components/dialog';
import { CodeField } from '@/components/fields/code-field';
import { FormDateField } from '@/components/fields/date-field';
import { Column } from '@/components/layout';
import { CODE_LENGTH } from '@/constants/limits';
import { useAccount } from '@/hooks/use-account';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToday } from '@/hooks/use-now';
import { unwrapResponse } from '@/services/api/client';
import { buildStartDateMutation } from '@/services/outbox/outbox-entry';
import { parseInviteCode } from '@/utils/codes';
import { formatDate } from '@/utils/date-format';

const schema = object({
  code: string().defined().length(CODE_LENGTH, 'Enter all 6 characters of the code.'),
  startDate: string().required(),
});

export function EnterCodePanel(): ReactElement {
  const account = useAccount();
  const confirmAction = useConfirm();
  const today = useToday();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { code: '', startDate: today },
  });

  /** A restored couple keeps its start date unless the user prefers the one just entered. */
  async function offerStartDate(restoredDate: string, enteredDate: string): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'calendar-outline',
      title: 'Welcome back',
      message: `Everything is as you left it, including your start date of ${formatDate(restoredDate)}.`,
      confirmLabel: `Change to ${formatDate(enteredDate, 'short')}`,
      cancelLabel: `Keep ${formatDate(restoredDate, 'short')}`,
    });
    if (isConfirmed)
      await account.state
        .getState()
        .coupleSession?.outbox.enqueueMutation(buildStartDateMutation(enteredDate));
  }

  const pairing = useAsyncAction(async (body: InferType<typeof schema>) => {
    const couple = await unwrapResponse(account.api.POST('/pair/accept', { body }));
    await account.applyUserChanges({ coupleId: couple.id });
    if (couple.startDate !== body.startDate) await offerStartDate(couple.startDate, body.startDate);
  });

  return (
    <Card>
      <Column>
        <Controller
          control={form.control}
          name="code"
          render={({ field, fieldState }) => (
            <CodeField
              label="Your partner's code"
              value={field.value}
              errorMessage={fieldState.error?.message ?? pairing.errorMessage}
              autoCapitalize="characters"
              autoComplete="off"
              keyboardType="ascii-capable"
              onChangeText={(text) => {
                field.onChange(parseInviteCode(text, field.value));
                pairing.clearError();
              }}
            />
          )}
        />
        <FormDateField
          control={form.control}
          name="startDate"
          label="Together since"
          hint="Either of you can change this later."
          maxDate={today}
        />
        <Button
          label="Pair up"
          isBusy={pairing.isPending}
          onPress={form.handleSubmit(pairing.runAction)}
        />
      </Column>
    </Card>
  );
}
