import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { useFormatTimestamp } from '@/app/home/timestamp';
import type { ScreenProps } from '@/app/navigation/stack';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { QuoteText } from '@/components/quote-text';
import { RecordScreen } from '@/components/record-screen';
import { ConversationBody } from '@/components/responses/conversation-body';
import { Reactions } from '@/components/responses/reactions';
import { SyncBadge } from '@/components/sync-badge';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { useRecord } from '@/hooks/use-record';

import { getPromptText } from './prompts';
import { VisibilityBadge } from './visibility-badge';

/** A reflection that is private again keeps its replies for its author, and takes no new ones. */
export function ReflectionScreen({ route }: ScreenProps<'Reflection'>): ReactElement {
  const { reflectionId } = route.params;
  const { record: reflection, isLoading } = useRecord('reflections', reflectionId);
  const promptText = reflection && getPromptText(reflection);
  const formatTimestamp = useFormatTimestamp();
  const target = { targetCollection: 'reflections', targetId: reflectionId } as const;
  useMarkViewed('reflections', [reflection]);

  return (
    <RecordScreen
      title={t({ message: 'Reflection', comment: 'A private journal entry' })}
      subtitle={reflection && formatTimestamp(reflection.sharedAt ?? reflection.createdAt)}
      isLoading={isLoading}
      missingMessage={t`This reflection is no longer here.`}
      responseTarget={target}
    >
      {reflection && (
        <ConversationBody
          target={target}
          commentId={route.params.commentId}
          isReadOnly={!reflection.shared}
        >
          <Card>
            <VisibilityBadge reflection={reflection} />
            {promptText ? <AppText color="textMuted">{promptText}</AppText> : null}
            <QuoteText text={reflection.text} />
            <SyncBadge status={reflection.syncStatus} />
            <Reactions target={target} authorId={reflection.authorId} />
          </Card>
        </ConversationBody>
      )}
    </RecordScreen>
  );
}
