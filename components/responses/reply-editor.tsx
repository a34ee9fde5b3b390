import { yupResolver } from '@hookform/resolvers/yup';
import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { FormTextField } from '@/components/fields/text-field';
import { RecordEditorSheet } from '@/components/record-editor-sheet';
import type { RecordMessages } from '@/components/record-messages';
import { TEXT_LIMITS } from '@/constants/limits';
import type { Reply } from '@/hooks/use-responses';
import { buildRequiredTextSchema } from '@/utils/validation';

const REPLY_MESSAGES: RecordMessages = {
  createTitle: msg`New reply`,
  editTitle: msg`Edit reply`,
  deleteLabel: msg`Delete reply`,
  deleteQuestion: msg`Delete this reply?`,
};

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
