import { t } from '@lingui/core/macro';
import { array, type InferType, object } from 'yup';

import { TEXT_LIMITS } from '@/constants/limits';
import { buildRequiredTextSchema } from '@/utils/validation';

const choiceSchema = object({
  text: buildRequiredTextSchema(TEXT_LIMITS.choice, () => t`Write this choice first.`),
});

/** An open question has no `choices`. */
export const questionSchema = object({
  text: buildRequiredTextSchema(TEXT_LIMITS.customQuestion, () => t`Write your question first.`),
  choices: array(choiceSchema)
    .required()
    .test('distinct', (choices, { path, createError }) => {
      const texts = choices.map(({ text }) => text.toLowerCase());
      const repeatIndex = texts.findIndex((text, index) => text && texts.indexOf(text) < index);
      if (repeatIndex === -1) return true;
      return createError({
        path: `${path}[${repeatIndex}].text`,
        message: t`You already have this choice.`,
      });
    }),
});

export type QuestionValues = InferType<typeof questionSchema>;
