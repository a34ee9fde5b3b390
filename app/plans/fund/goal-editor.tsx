import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object, type ObjectSchema, string } from 'yup';

import { Caption } from '@/components/app-text';
import { FormTextField } from '@/components/fields/text-field';
import { RecordEditorSheet } from '@/components/record-editor-sheet';
import { TEXT_LIMITS } from '@/constants/limits';
import { usePeople } from '@/hooks/use-couple';
import type { EditorProps } from '@/hooks/use-editor';
import { type Fund, useGoals } from '@/hooks/use-goals';
import { useMoneyFormat, usePhoneCurrency } from '@/hooks/use-money-format';
import { buildAmountSchema, formatAmountInput } from '@/utils/amount-input';
import { type MoneyFormat, NO_CURRENCY } from '@/utils/money';
import { buildRequiredTextSchema } from '@/utils/validation';

import { FormAmountField, FormMoneyField } from '../amount-field';
import { GOAL_MESSAGES } from '../record-messages';

type GoalValues = Pick<Fund, 'goalName' | 'goalAmount' | 'currency'>;

function buildGoalSchema(format: MoneyFormat, savedAmount?: string): ObjectSchema<GoalValues> {
  return object({
    goalName: buildRequiredTextSchema(TEXT_LIMITS.title, t`Say what you're saving for.`),
    goalAmount: buildAmountSchema(format, savedAmount).required(t`Enter an amount.`),
    currency: string().required(),
  });
}

export function GoalEditor({ initialValues, ...editorProps }: EditorProps<Fund>): ReactElement {
  const { record } = editorProps;
  const { partner } = usePeople();
  const partnerName = partner.displayName;
  const { goals } = useGoals();
  const phoneCurrency = usePhoneCurrency();
  const latestGoal = goals.find(({ fund }) => fund.currency !== NO_CURRENCY);
  const format = useMoneyFormat(record?.currency ?? latestGoal?.fund.currency ?? phoneCurrency);
  const hasPartnerContribution = goals
    .find(({ fund }) => fund.id === record?.id)
    ?.contributions.some(({ userId }) => userId === partner.id);
  const form = useForm<GoalValues>({
    // The amount is validated in the currency that the form holds.
    resolver: (values, context, options) => {
      const schema = buildGoalSchema({ ...format, currency: values.currency }, record?.goalAmount);
      return yupResolver(schema)(values, context, options);
    },
    defaultValues: {
      goalName: record?.goalName ?? initialValues?.goalName ?? '',
      goalAmount: formatAmountInput(record?.goalAmount, format),
      currency: format.currency,
    },
  });
  const amountProps = { control: form.control, name: 'goalAmount', label: t`Goal amount` } as const;

  return (
    <RecordEditorSheet
      {...editorProps}
      form={form}
      collection="funds"
      messages={GOAL_MESSAGES}
      isDeletable={!hasPartnerContribution}
      buildFields={(values) => ({ ...values, isFinished: record?.isFinished ?? false })}
    >
      <FormTextField
        control={form.control}
        name="goalName"
        label={t({ message: 'Saving for', comment: 'Label of the name of a savings goal' })}
        placeholder={t`A trip, a sofa, a rainy day`}
        characterLimit={TEXT_LIMITS.title}
      />
      {record ? (
        <FormAmountField {...amountProps} format={format} />
      ) : (
        <>
          <FormMoneyField {...amountProps} currencyFieldName="currency" />
          <Caption>{t`A goal keeps the currency that you choose now.`}</Caption>
        </>
      )}
      {hasPartnerContribution && (
        <Caption>{t`${partnerName} has added to this goal, so it can be finished but not deleted.`}</Caption>
      )}
    </RecordEditorSheet>
  );
}
