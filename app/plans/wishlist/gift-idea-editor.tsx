import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { Banner } from '@/components/banner';
import { FormTextField } from '@/components/fields/text-field';
import { RecordEditorSheet } from '@/components/record-editor-sheet';
import { TEXT_LIMITS } from '@/constants/limits';
import { usePeople } from '@/hooks/use-couple';
import type { EditorProps } from '@/hooks/use-editor';
import { buildOptionalTextSchema, buildRequiredTextSchema } from '@/utils/validation';

import { FormMoneyField } from '../amount-field';
import { FormLinkField } from '../link-field';
import { GIFT_IDEA_MESSAGES } from '../record-messages';
import { type PriceValues, usePriceForm } from './use-price-form';
import type { GiftIdea } from './wish';

interface GiftIdeaValues extends PriceValues {
  title: string;
  note: string;
  linkText: string;
}

export function GiftIdeaEditor({ record, onClose }: EditorProps<GiftIdea>): ReactElement {
  const partnerName = usePeople().partner.displayName;
  const priceForm = usePriceForm(record);
  const form = useForm<GiftIdeaValues>({
    resolver: (values, context, options) => {
      const schema = object({
        title: buildRequiredTextSchema(TEXT_LIMITS.title, t`Say what you'd like to give.`),
        note: buildOptionalTextSchema(TEXT_LIMITS.shortNote),
        linkText: buildOptionalTextSchema(TEXT_LIMITS.link),
        ...priceForm.buildSchemas(values.currency),
      });
      return yupResolver(schema)(values, context, options);
    },
    defaultValues: {
      title: record?.title ?? '',
      note: record?.note ?? '',
      linkText: record?.linkText ?? '',
      ...priceForm.defaultValues,
    },
  });

  return (
    <RecordEditorSheet
      {...{ form, record, onClose }}
      collection="giftIdeas"
      messages={GIFT_IDEA_MESSAGES}
      layout="full"
      buildFields={(values) => ({
        title: values.title,
        note: values.note || null,
        linkText: values.linkText || null,
        ...priceForm.buildFields(values),
        wishItemId: record?.wishItemId ?? null,
      })}
    >
      <Banner icon="lock-closed" tone="primary" message={t`${partnerName} can't see this.`} />
      <FormTextField
        control={form.control}
        name="title"
        label={t`Title`}
        placeholder={t`Something ${partnerName} would love`}
        characterLimit={TEXT_LIMITS.title}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t`Note`}
        placeholder={t`Optional`}
        characterLimit={TEXT_LIMITS.shortNote}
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
