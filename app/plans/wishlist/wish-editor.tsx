import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { FormTextField } from '@/components/fields/text-field';
import { RecordEditorSheet } from '@/components/record-editor-sheet';
import { TEXT_LIMITS } from '@/constants/limits';
import type { EditorProps } from '@/hooks/use-editor';
import { useMoneyFormat } from '@/hooks/use-fund';
import { buildAmountSchema, formatAmountInput } from '@/utils/amount-input';
import { buildOptionalTextSchema, buildRequiredTextSchema } from '@/utils/validation';

import { FormAmountField } from '../amount-field';
import { FormLinkField } from '../link-field';
import type { Wish } from './wish-card';
import { WISH_MESSAGES } from '../record-messages';

export function WishEditor({ record, onClose }: EditorProps<Wish>): ReactElement {
  const format = useMoneyFormat();
  const wishSchema = object({
    title: buildRequiredTextSchema(TEXT_LIMITS.title, t`Say what you're wishing for.`),
    price: buildAmountSchema(format, record?.price),
    linkText: buildOptionalTextSchema(TEXT_LIMITS.link),
  });
  const form = useForm({
    resolver: yupResolver(wishSchema),
    defaultValues: {
      title: record?.title ?? '',
      price: formatAmountInput(record?.price, format),
      linkText: record?.linkText ?? '',
    },
  });

  return (
    <RecordEditorSheet
      {...{ form, record, onClose }}
      collection="wishItems"
      messages={WISH_MESSAGES}
      layout="full"
      buildFields={({ title, price, linkText }) => ({
        title,
        price: price || null,
        linkText: linkText || null,
        got: record?.got ?? false,
      })}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t`Title`}
        placeholder={t`Something you'd love`}
        characterLimit={TEXT_LIMITS.title}
      />
      <FormAmountField
        control={form.control}
        name="price"
        label={t`Price`}
        placeholder={t`Optional`}
        format={format}
      />
      <FormLinkField control={form.control} name="linkText" label={t`Link or shop`} />
    </RecordEditorSheet>
  );
}
