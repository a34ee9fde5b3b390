import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { FormTextField } from '@/components/fields/text-field';
import { RecordEditorSheet } from '@/components/record-editor-sheet';
import { TEXT_LIMITS } from '@/constants/limits';
import type { EditorProps } from '@/hooks/use-editor';
import type { Contribution, Fund } from '@/hooks/use-goals';
import { useMoneyFormat } from '@/hooks/use-money-format';
import { buildAmountSchema, formatAmountInput } from '@/utils/amount-input';
import { buildOptionalTextSchema } from '@/utils/validation';

import { FormAmountField } from '../amount-field';
import { CONTRIBUTION_MESSAGES } from '../record-messages';

export function ContributionEditor({
  fund,
  record,
  onClose,
}: EditorProps<Contribution> & { fund: Fund }): ReactElement {
  const format = useMoneyFormat(fund.currency);
  const contributionSchema = object({
    amount: buildAmountSchema(format, record?.amount).required(t`Enter an amount.`),
    note: buildOptionalTextSchema(TEXT_LIMITS.shortNote),
  });
  const form = useForm({
    resolver: yupResolver(contributionSchema),
    defaultValues: { amount: formatAmountInput(record?.amount, format), note: record?.note ?? '' },
  });

  return (
    <RecordEditorSheet
      {...{ form, record, onClose }}
      collection="contributions"
      messages={CONTRIBUTION_MESSAGES}
      // A draft belongs to one goal, because its amount is in that goal's currency.
      draftKey={`contributions/${record?.id ?? `${fund.id}/new`}`}
      buildFields={({ amount, note }) => ({ fundId: fund.id, amount, note: note || null })}
    >
      <FormAmountField control={form.control} name="amount" label={t`Amount`} format={format} />
      <FormTextField
        control={form.control}
        name="note"
        label={t`Note`}
        placeholder={t`Optional`}
        characterLimit={TEXT_LIMITS.shortNote}
      />
    </RecordEditorSheet>
  );
}
