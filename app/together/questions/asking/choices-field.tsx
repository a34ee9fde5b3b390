import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';

import { useConfirmDiscard } from '@/components/dialog';
import { FieldButton } from '@/components/fields/field-button';
import { FormTextField } from '@/components/fields/text-field';
import { Column, WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { MAX_CHOICE_COUNT, MIN_CHOICE_COUNT, TEXT_LIMITS } from '@/constants/limits';

import type { QuestionValues } from './question-schema';

/** Holds no choices, or from `MIN_CHOICE_COUNT` to `MAX_CHOICE_COUNT`. */
export function ChoicesField({ form }: { form: UseFormReturn<QuestionValues> }): ReactElement {
  const { control, getValues } = form;
  const confirmDiscard = useConfirmDiscard();
  const { fields, append, remove } = useFieldArray({ control, name: 'choices' });
  const hasChoices = fields.length > 0;

  function addChoices(): void {
    append(
      Array.from({ length: hasChoices ? 1 : MIN_CHOICE_COUNT }, () => ({ text: '' })),
      { focusIndex: fields.length },
    );
  }

  async function removeAllChoices(): Promise<void> {
    if (await confirmDiscard(getValues('choices').some(({ text }) => text !== ''))) remove();
  }

  return (
    <Column $gap="sm">
      {fields.map(({ id }, index) => {
        const choiceNumber = index + 1;
        const label = t`Choice ${choiceNumber}`;
        return (
          <FormTextField
            key={id}
            control={control}
            name={`choices.${index}.text`}
            label={label}
            isLabelHidden
            placeholder={label}
            characterLimit={TEXT_LIMITS.choice}
            trailing={
              fields.length > MIN_CHOICE_COUNT && (
                <FieldButton
                  icon="close-circle"
                  label={t`Remove choice ${choiceNumber}`}
                  onPress={() => remove(index)}
                />
              )
            }
          />
        );
      })}
      <WrappingRow $gap="sm">
        {fields.length < MAX_CHOICE_COUNT && (
          <PillButton
            icon="add"
            label={hasChoices ? t`Add a choice` : t`Add choices`}
            color="primary"
            onPress={addChoices}
          />
        )}
        {hasChoices && <PillButton label={t`Remove choices`} onPress={removeAllChoices} />}
      </WrappingRow>
    </Column>
  );
}
