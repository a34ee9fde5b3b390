import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { type InferType, object, string } from 'yup';

import type { ScreenProps } from '@/app/navigation/stack';
import { Caption } from '@/components/app-text';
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
import { useDissolvedCouples, usePairingActions } from '@/hooks/use-pairing';
import { hasErrorCode } from '@/services/api/errors';
import { buildStartDateMutation } from '@/services/outbox/outbox-entry';
import { parseInviteCode } from '@/utils/codes';
import { formatDate } from '@/utils/date-format';

const schema = object({
  code: string()
    .defined()
    .length(CODE_LENGTH, () => t`Enter all 6 characters of the code.`),
  startDate: string().nullable().defined(),
});

export function EnterCodePanel({ navigation, route }: ScreenProps<'Pairing'>): ReactElement {
  const account = useAccount();
  const { acceptInvite } = usePairingActions();
  const confirmAction = useConfirm();
  const today = useToday();
  const canRestore = useDissolvedCouples().some(({ isRestorable }) => isRestorable);
  const [isCodeRefused, setIsCodeRefused] = useState(false);
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { code: route.params?.code ?? '', startDate: route.params?.startDate ?? null },
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => navigation.setParams(values),
      }),
    [subscribe, navigation],
  );

  /** A restored couple keeps its start date unless the user prefers the one just entered. */
  async function offerStartDate(restoredDate: string, enteredDate: string): Promise<void> {
    const startDate = formatDate(restoredDate);
    const oldDate = formatDate(restoredDate, 'short');
    const newDate = formatDate(enteredDate, 'short');
    const isConfirmed = await confirmAction({
      icon: 'calendar-outline',
      title: t`Welcome back`,
      message: t`Everything is as you left it, including your start date of ${startDate}.`,
      confirmLabel: t`Change to ${newDate}`,
      cancelLabel: t`Keep ${oldDate}`,
      isCancelPrimary: true,
    });
    if (isConfirmed)
      await account.state
        .getState()
        .coupleSession?.outbox.enqueueMutation(buildStartDateMutation(enteredDate, restoredDate));
  }

  function showMissingDateError(): void {
    form.setError('startDate', { message: t`Choose the day you got together, or tap Today.` });
  }

  const pairing = useAsyncAction(async ({ code, startDate }: InferType<typeof schema>) => {
    if (!startDate && !canRestore) return showMissingDateError();
    try {
      const couple = await acceptInvite({ code, startDate });
      if (startDate && startDate !== couple.startDate)
        await offerStartDate(couple.startDate, startDate);
    } catch (error) {
      setIsCodeRefused(hasErrorCode(error, 'invalid_code'));
      // Only the server knows whether `code` restores a couple or starts one, which needs a date.
      if (startDate || !hasErrorCode(error, 'invalid_start_date')) throw error;
      showMissingDateError();
    }
  });

  return (
    <Card>
      <Column>
        <Controller
          control={form.control}
          name="code"
          render={({ field, fieldState }) => (
            <CodeField
              label={t`Your partner's code`}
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
        {isCodeRefused && pairing.errorMessage ? (
          <Caption>{t`A code expires after 24 hours. Check it, or ask your partner for a new one.`}</Caption>
        ) : null}
        <FormDateField
          control={form.control}
          name="startDate"
          label={t`Together since`}
          hint={
            canRestore
              ? t`Pairing with each other again? Leave this empty to keep your date.`
              : t`Either of you can change this later.`
          }
          maxDate={today}
          hasTodayButton
        />
        <Button
          label={t`Pair up`}
          isBusy={pairing.isPending}
          onPress={form.handleSubmit(pairing.runAction)}
        />
      </Column>
    </Card>
  );
}
