import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { FormTextField } from '@/components/fields/text-field';
import { RecordEditorSheet } from '@/components/record-editor-sheet';
import { TEXT_LIMITS } from '@/constants/limits';
import { buildRequiredTextSchema } from '@/utils/validation';

import type { Reply } from './reply-bubble';
import { REPLY_MESSAGES } from '../../record-messages';

const replySchema = object({
  text: buildRequiredTextSchema(
    TEXT_LIMITS.comment,
    () => t`Write something, or delete the reply.`,
  ),
});

export function ReplyEditor({
  reply,
  onClose,
}: {
  reply: Reply;
  onClose: () => void;
}): ReactElement {
  const form = useForm({ resolver: yupResolver(replySchema), defaultValues: { text: reply.text } });
  return (
    <RecordEditorSheet
      collection="comments"
      messages={REPLY_MESSAGES}
      record={reply}
      form={form}
      buildFields={({ text }) => ({
        targetCollection: reply.targetCollection,
        targetId: reply.targetId,
        text,
      })}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t({ message: 'Reply', context: 'noun' })}
        isLabelHidden
        multiline
        autoFocus
        characterLimit={TEXT_LIMITS.comment}
      />
    </RecordEditorSheet>
  );
}
