import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { FormTextField } from '@/components/fields/text-field';
import { RecordEditorSheet } from '@/components/record-editor-sheet';
import { TEXT_LIMITS } from '@/constants/limits';
import type { EditorProps } from '@/hooks/use-editor';
import { buildOptionalTextSchema, buildRequiredTextSchema } from '@/utils/validation';

import { FormMoneyField } from '../amount-field';
import { FormLinkField } from '../link-field';
import { WISH_MESSAGES } from '../record-messages';
import { type PriceValues, usePriceForm } from './use-price-form';
import type { Wish } from './wish';

interface WishValues extends PriceValues {
  title: string;
  linkText: string;
}

export function WishEditor(editorProps: EditorProps<Wish>): ReactElement {
  const { record } = editorProps;
  const priceForm = usePriceForm(record);
  const form = useForm<WishValues>({
    resolver: (values, context, options) => {
      const schema = object({
        title: buildRequiredTextSchema(TEXT_LIMITS.title, t`Say what you're wishing for.`),
        linkText: buildOptionalTextSchema(TEXT_LIMITS.link),
        ...priceForm.buildSchemas(values.currency),
      });
      return yupResolver(schema)(values, context, options);
    },
    defaultValues: {
      title: record?.title ?? '',
      linkText: record?.linkText ?? '',
      ...priceForm.defaultValues,
    },
  });

  return (
    <RecordEditorSheet
      {...editorProps}
      form={form}
      collection="wishItems"
      messages={WISH_MESSAGES}
      buildFields={(values) => ({
        title: values.title,
        linkText: values.linkText || null,
        ...priceForm.buildFields(values),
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
      <FormMoneyField
        control={form.control}
        name="price"
        currencyFieldName="currency"
        label={t`Price`}
        placeholder={t`Optional`}
      />
      <FormLinkField control={form.control} name="linkText" label={t`Link or shop`} />
    </RecordEditorSheet>
  );
}
