import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { SyncBadge } from '@/components/sync-badge';
import type { Answer } from '@/hooks/use-answers';
import { usePeople } from '@/hooks/use-couple';

export function AnswerCard({ answer }: { answer: Answer }): ReactElement {
  const author = usePeople().getPerson(answer.userId);
  const isHidden = answer.text === null;
  return (
    <Card $tone={author.tone}>
      <Row>
        <Avatar person={author} />
        <AppText variant="bodyStrong">
          {isHidden ? `${author.label} has answered` : author.label}
        </AppText>
      </Row>
      {isHidden ? (
        <Caption>Hidden until you answer too</Caption>
      ) : (
        <AppText selectable>{answer.text}</AppText>
      )}
      <SyncBadge status={answer.syncStatus} />
    </Card>
  );
}
