import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { useFormatTimestamp } from '@/app/home/timestamp';
import type { ScreenProps } from '@/app/navigation/stack';
import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { QuoteText } from '@/components/quote-text';
import { RecordScreen } from '@/components/record-screen';
import { ConversationBody } from '@/components/responses/conversation-body';
import { Reactions } from '@/components/responses/reactions';
import { SyncBadge } from '@/components/sync-badge';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { usePeople } from '@/hooks/use-couple';
import { useEditor } from '@/hooks/use-editor';
import { useRecord } from '@/hooks/use-record';

import { GratitudeEditor } from './gratitude-editor';
import type { Gratitude } from './gratitude-note';

export function GratitudeScreen({ route, navigation }: ScreenProps<'Gratitude'>): ReactElement {
  const { gratitudeId } = route.params;
  const { record: note, isLoading } = useRecord('gratitudes', gratitudeId);
  const { partner, getPerson } = usePeople();
  const author = note ? getPerson(note.authorId) : partner;
  const formatTimestamp = useFormatTimestamp();
  const { editorProps, editRecord } = useEditor<Gratitude>();
  const target = { targetCollection: 'gratitudes', targetId: gratitudeId } as const;
  useMarkViewed('gratitudes', [note]);

  return (
    <>
      <RecordScreen
        title={t`Note of thanks`}
        subtitle={note && formatTimestamp(note.createdAt)}
        rightAction={
          note && author.isViewer
            ? { icon: 'pencil', label: t`Edit note`, onPress: () => editRecord(note) }
            : undefined
        }
        isLoading={isLoading}
        responseTarget={target}
      >
        {note && (
          <ConversationBody target={target} commentId={route.params.commentId}>
            <Card $tone={author.tone}>
              <Row $gap="sm">
                <Avatar person={author} />
                <AppText variant="label" color={author.tone}>
                  {author.label}
                </AppText>
              </Row>
              <QuoteText text={note.text} />
              <SyncBadge status={note.syncStatus} />
              <Reactions target={target} authorId={note.authorId} />
            </Card>
          </ConversationBody>
        )}
      </RecordScreen>
      {editorProps && <GratitudeEditor {...editorProps} onDeleted={navigation.goBack} />}
    </>
  );
}
