import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row, Spacer } from '@/components/layout';
import { SinglePhoto } from '@/components/photos/single-photo';
import { UploadStatus } from '@/components/photos/upload-status';
import { PillButton } from '@/components/pill-button';
import { QuoteText } from '@/components/quote-text';
import { RecordScreen } from '@/components/record-screen';
import { ConversationBody } from '@/components/responses/conversation-body';
import { Reactions } from '@/components/responses/reactions';
import { SyncBadge } from '@/components/sync-badge';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { usePeople } from '@/hooks/use-couple';
import { useEditor } from '@/hooks/use-editor';
import { useRecord } from '@/hooks/use-record';

import type { CheckIn } from './check-in-card';
import { CheckInSheet } from './check-in-sheet';
import { getMood } from './moods';
import { SignalButtons } from '../signals/signal-buttons';
import { useFormatTimestamp } from '../timestamp';

export function CheckInScreen({ route, navigation }: ScreenProps<'CheckIn'>): ReactElement {
  const { checkInId } = route.params;
  const { record: checkIn, isLoading } = useRecord('checkIns', checkInId);
  const { partner, getPerson } = usePeople();
  const { isViewer, tone } = checkIn ? getPerson(checkIn.authorId) : partner;
  const partnerName = partner.displayName;
  const dayTitle = isViewer ? t`Your day` : t`${partnerName}'s day`;
  const formatTimestamp = useFormatTimestamp();
  const { editorProps, editRecord } = useEditor<CheckIn>();
  const target = { targetCollection: 'check-ins', targetId: checkInId } as const;
  useMarkViewed('check-ins', [checkIn]);

  return (
    <>
      <RecordScreen
        title={checkIn ? dayTitle : t({ message: 'Check-in', context: 'noun' })}
        subtitle={checkIn && formatTimestamp(checkIn.createdAt)}
        rightAction={{
          icon: 'time-outline',
          label: t`Recent check-ins`,
          onPress: () => navigation.navigate('CheckIns', undefined, { pop: true }),
        }}
        isLoading={isLoading}
        responseTarget={target}
      >
        {checkIn && (
          <ConversationBody
            target={target}
            commentId={route.params.commentId}
            footer={isViewer ? undefined : <SignalButtons />}
          >
            <Card $tone={tone}>
              <Row $gap="sm">
                <Icon name={getMood(checkIn.mood).icon} size={26} color={tone} />
                <AppText variant="bodyStrong">{getMood(checkIn.mood).label}</AppText>
                <Spacer />
                {isViewer && (
                  <PillButton
                    aria-label={t`Edit check-in`}
                    icon="pencil"
                    color="primary"
                    onPress={() => editRecord(checkIn)}
                  />
                )}
              </Row>
              {checkIn.note ? <QuoteText text={checkIn.note} /> : null}
              {checkIn.photoKey ? <SinglePhoto photoKey={checkIn.photoKey} /> : null}
              <UploadStatus recordId={checkInId} />
              <SyncBadge status={checkIn.syncStatus} />
              <Reactions target={target} authorId={checkIn.authorId} />
            </Card>
          </ConversationBody>
        )}
      </RecordScreen>
      {editorProps && <CheckInSheet {...editorProps} onDeleted={navigation.goBack} />}
    </>
  );
}
