import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { object, type ObjectSchema, string } from 'yup';

import { useConfirm } from '@/components/dialog';
import { EditorSheet } from '@/components/editor-sheet';
import { FormTextField } from '@/components/fields/text-field';
import { TEXT_LIMITS } from '@/constants/limits';
import type { EditorProps } from '@/hooks/use-editor';
import { type FundGoal, useFund, useMoneyFormat, useSaveGoal } from '@/hooks/use-fund';
import { buildAmountSchema, formatAmountInput } from '@/utils/amount-input';
import { formatMoney, type MoneyFormat } from '@/utils/money';
import { buildRequiredTextSchema } from '@/utils/validation';

import { FormAmountField } from '../amount-field';
import { FormCurrencyField } from './currency-field';

function buildGoalSchema(format: MoneyFormat, savedAmount?: string): ObjectSchema<FundGoal> {
  return object({
    goalName: buildRequiredTextSchema(TEXT_LIMITS.title, t`Say what you're saving for.`),
    goalAmount: buildAmountSchema(format, savedAmount).required(t`Enter an amount.`),
    currency: string().required(),
  });
}

export function GoalEditor({ record, onClose }: EditorProps<FundGoal>): ReactElement {
  const format = useMoneyFormat();
  const fund = useFund();
  const saveGoal = useSaveGoal();
  const confirmAction = useConfirm();
  const form = useForm<FundGoal>({
    // The amount is validated in the currency that the form holds.
    resolver: (values, context, options) => {
      const schema = buildGoalSchema({ ...format, currency: values.currency }, record?.goalAmount);
      return yupResolver(schema)(values, context, options);
    },
    defaultValues: {
      goalName: record?.goalName ?? '',
      goalAmount: formatAmountInput(record?.goalAmount, format),
      currency: format.currency,
    },
  });
  const { control } = form;
  const selectedFormat = { ...format, currency: useWatch({ control, name: 'currency' }) };

  function confirmCurrencyChange(): Promise<boolean> {
    const oldAmount = formatMoney('100', format);
    const newAmount = formatMoney('100', selectedFormat);
    return confirmAction({
      icon: 'swap-horizontal',
      title: t`Change the currency?`,
      message: t`Amounts are not converted: ${oldAmount} becomes ${newAmount}, in the fund and on the wishlist.`,
      confirmLabel: t`Change currency`,
    });
  }

  async function submitGoal(goal: FundGoal): Promise<boolean> {
    // The partner can set up the fund while this editor is open for a new goal.
    const previousGoal = record ?? fund;
    const hasCurrencyChanged = previousGoal && goal.currency !== previousGoal.currency;
    if (hasCurrencyChanged && !(await confirmCurrencyChange())) return false;
    await saveGoal(goal, record);
    return true;
  }

  return (
    <EditorSheet
      {...{ form, onClose }}
      title={record ? t`Edit goal` : t`New goal`}
      layout="full"
      draftKey={record ? 'fund/edit' : 'fund/new'}
      onSave={submitGoal}
    >
      <FormTextField
        control={control}
        name="goalName"
        label={t({ message: 'Saving for', comment: 'Label of the name of a savings goal' })}
        placeholder={t`A trip, a sofa, a rainy day`}
        characterLimit={TEXT_LIMITS.title}
      />
      <FormAmountField
        control={control}
        name="goalAmount"
        label={t`Goal amount`}
        format={selectedFormat}
      />
      <FormCurrencyField control={control} name="currency" />
    </EditorSheet>
  );
}
