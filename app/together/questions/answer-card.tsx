import type { ReactElement, ReactNode } from 'react';

import { AppText, Caption } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { FlexColumn, Row } from '@/components/layout';
import { SinglePhoto } from '@/components/photos/single-photo';
import { UploadStatus } from '@/components/photos/upload-status';
import { SyncBadge } from '@/components/sync-badge';
import type { Answer } from '@/hooks/use-answers';
import type { Person } from '@/hooks/use-couple';

interface AnswerCardProps {
  author: Person;
  /** Defaults to the author's label. */
  title?: string;
  caption?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function AnswerCard({
  author,
  title = author.label,
  caption,
  trailing,
  children,
}: AnswerCardProps): ReactElement {
  return (
    <Card $tone={author.tone}>
      <Row>
        <Avatar person={author} />
        <FlexColumn $gap="none">
          <AppText variant="bodyStrong">{title}</AppText>
          {caption ? <Caption>{caption}</Caption> : null}
        </FlexColumn>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}

/** The viewer's answer inside its card. `choice` is the text of its `choiceIndex`. */
export function OwnAnswerContent({
  answer,
  choice,
}: {
  answer: Answer;
  choice?: string;
}): ReactElement {
  return (
    <>
      {choice ? <AppText variant="serif">{choice}</AppText> : null}
      {answer.text ? <AppText selectable>{answer.text}</AppText> : null}
      {answer.photoKey ? <SinglePhoto photoKey={answer.photoKey} /> : null}
      <UploadStatus recordId={answer.id} />
      {/* `UnappliedChanges` explains a write that came too late for a revealed answer. */}
      {!answer.revealedAt && <SyncBadge status={answer.syncStatus} />}
    </>
  );
}
