import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { TextField } from '@/components/fields/text-field';
import { IconButton } from '@/components/icon-button';
import { FlexColumn, Row } from '@/components/layout';
import { TEXT_LIMITS } from '@/constants/limits';
import { useComposer } from '@/hooks/use-composer';
import { useRecordWriter } from '@/hooks/use-records';
import type { ResponseTarget } from '@/hooks/use-responses';

/** A taller field would leave no room for the conversation above the keyboard. */
const MAX_LINE_COUNT = 4;

export function getReplyDraftKey({ targetCollection, targetId }: ResponseTarget): string {
  return `comment/${targetCollection}/${targetId}`;
}

interface ReplyComposerProps {
  target: ResponseTarget;
  draftKey?: string;
  /** Called when the field gains focus, and when a reply is sent. */
  onActivity: () => void;
}

export function ReplyComposer({
  target,
  draftKey = getReplyDraftKey(target),
  onActivity,
}: ReplyComposerProps): ReactElement {
  const { createRecord } = useRecordWriter('comments');
  const { fieldProps, canSend, sendDraft } = useComposer(draftKey, TEXT_LIMITS.comment, (text) => {
    onActivity();
    return createRecord({ ...target, text });
  });
  return (
    <Row>
      <FlexColumn>
        <TextField
          {...fieldProps}
          label={t`Your reply`}
          placeholder={t`Say something back`}
          lineCount={1}
          maxLineCount={MAX_LINE_COUNT}
          onFocus={onActivity}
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
