import { t } from '@lingui/core/macro';
import { array, string } from 'yup';

import { TEXT_LIMITS } from '@/constants/limits';
import { buildOptionalTextSchema, buildRequiredTextSchema } from '@/utils/validation';

import type { Memory } from '../memory';

/** The schemas of the fields that memories and capsules share. */
export const CONTENT_SCHEMAS = {
  title: buildRequiredTextSchema(TEXT_LIMITS.memoryTitle, () => t`Give it a title.`),
  note: buildOptionalTextSchema(TEXT_LIMITS.memoryNote),
  photoKeys: array(string().required()).defined(),
};

export function getContentValues(memory: Memory | undefined): {
  title: string;
  note: string;
  photoKeys: string[];
} {
  return {
    title: memory?.title ?? '',
    note: memory?.note ?? '',
    photoKeys: memory?.photoKeys ?? [],
  };
}
