import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { EditorSheet } from '@/components/editor-sheet';
import { FormTextField } from '@/components/fields/text-field';
import { TEXT_LIMITS } from '@/constants/limits';
import { useRecordWriter } from '@/hooks/use-records';
import { buildRequiredTextSchema } from '@/utils/validation';

import type { Reply } from './reply-bubble';

const replySchema = object({
  text: buildRequiredTextSchema(TEXT_LIMITS.comment, 'Write something, or delete the reply.'),
});

export function ReplyEditor({
  reply,
  onClose,
}: {
  reply: Reply;
  onClose: () => void;
}): ReactElement {
  const { updateRecord, deleteRecord } = useRecordWriter('answerComments');
  const form = useForm({ resolver: yupResolver(replySchema), defaultValues: { text: reply.text } });
  return (
    <EditorSheet
      title="Edit your reply"
      form={form}
      draftKey={`answer-comments/${reply.id}`}
      deletion={{ noun: 'reply', onDelete: () => deleteRecord(reply.id) }}
      onSave={(values) => updateRecord(reply, values)}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="text"
        label="Reply"
        isLabelHidden
        multiline
        autoFocus
        characterLimit={TEXT_LIMITS.comment}
      />
    </EditorSheet>
  );
}
