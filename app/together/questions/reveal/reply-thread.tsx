import { t } from '@lingui/core/macro';
import { type ReactElement, useMemo, useState } from 'react';

import { TextField } from '@/components/fields/text-field';
import { IconButton } from '@/components/icon-button';
import { FlexColumn, Row } from '@/components/layout';
import { TEXT_LIMITS } from '@/constants/limits';
import { type Answer, getQuestionKey } from '@/hooks/use-answers';
import { useComposer } from '@/hooks/use-composer';
import { useRecords, useRecordWriter } from '@/hooks/use-records';

import { type Reply, ReplyBubble } from './reply-bubble';
import { ReplyEditor } from './reply-editor';
import { getDraftKey } from '../question-drafts';

function ReplyComposer({ partnerAnswer }: { partnerAnswer: Answer }): ReactElement {
  const { createRecord } = useRecordWriter('comments');
  // A reply on the viewer's own answer would wait in the outbox behind a refused edit of it.
  const { fieldProps, canSend, sendDraft } = useComposer(
    getDraftKey('reply', getQuestionKey(partnerAnswer)),
    TEXT_LIMITS.comment,
    (text) => createRecord({ targetCollection: 'answers', targetId: partnerAnswer.id, text }),
  );
  return (
    <Row>
      <FlexColumn>
        <TextField
          {...fieldProps}
          label={t`Your reply`}
          placeholder={t`Say something back`}
          lineCount={1}
        />
      </FlexColumn>
      <IconButton
        icon="arrow-up"
        label={t`Send reply`}
        isFilled
        isDisabled={!canSend}
        onPress={sendDraft}
      />
    </Row>
  );
}

/** The replies on both answers as one thread, oldest first. */
export function ReplyThread({
  ownAnswer,
  partnerAnswer,
}: {
  ownAnswer: Answer;
  partnerAnswer: Answer;
}): ReactElement {
  const { records } = useRecords('comments');
  const [editedReply, setEditedReply] = useState<Reply | null>(null);
  const replies = useMemo(
    () =>
      records
        .filter(({ targetId }) => targetId === ownAnswer.id || targetId === partnerAnswer.id)
        .reverse(),
    [records, ownAnswer.id, partnerAnswer.id],
  );

  return (
    <>
      {replies.map((reply) => (
        <ReplyBubble key={reply.id} reply={reply} onEdit={() => setEditedReply(reply)} />
      ))}
      <ReplyComposer partnerAnswer={partnerAnswer} />
      {editedReply && <ReplyEditor reply={editedReply} onClose={() => setEditedReply(null)} />}
    </>
  );
}
