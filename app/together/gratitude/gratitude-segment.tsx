import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { SectionLabel } from '@/components/app-text';
import { EmptyState } from '@/components/empty-state';
import { Divider, Row } from '@/components/layout';
import { Header, TabScreen } from '@/components/screen';
import { SwipeList } from '@/components/swipe-list';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { getSpacing } from '@/constants/theme';
import { useUser } from '@/hooks/use-account';
import { useEditor } from '@/hooks/use-editor';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { formatRelativeDate } from '@/utils/date-format';
import { getLocalDate } from '@/utils/dates';

import { GratitudeComposer } from './gratitude-composer';
import { GratitudeEditor } from './gratitude-editor';
import { type Gratitude, GratitudeNote } from './gratitude-note';
import { GRATITUDE_MESSAGES } from '../record-messages';

const DayHeading = styled(Row)`
  padding: ${getSpacing('xs')} 0 ${getSpacing('md')};
`;

const HeadingDivider = styled(Divider)`
  flex: 1;
`;

export function GratitudeSegment({
  segmentControl,
}: {
  segmentControl: ReactElement;
}): ReactElement {
  const user = useUser();
  const today = useToday();
  const { records: notes, isLoading } = useRecords('gratitudes');
  const { editorProps, addRecord, editRecord } = useEditor<Gratitude>();
  useMarkViewed('gratitudes', notes);
  const noteCount = notes.length;
  const subtitle =
    noteCount > 0
      ? plural(noteCount, { one: '# note of thanks', other: '# notes of thanks' })
      : t`The small things count`;

  function renderDayHeading(note: Gratitude, previousNote?: Gratitude): ReactElement | null {
    const date = getLocalDate(note.createdAt, user.timeZone);
    if (previousNote && getLocalDate(previousNote.createdAt, user.timeZone) === date) return null;
    return (
      <DayHeading>
        <HeadingDivider />
        <SectionLabel>{formatRelativeDate(date, today)}</SectionLabel>
        <HeadingDivider />
      </DayHeading>
    );
  }

  return (
    <TabScreen
      header={
        <>
          <Header title={t`Together`} subtitle={subtitle} />
          {segmentControl}
        </>
      }
    >
      <SwipeList
        collection="gratitudes"
        messages={GRATITUDE_MESSAGES}
        items={notes}
        isLoading={isLoading}
        initialRowCount={4}
        header={<GratitudeComposer />}
        hasFields
        canDelete={(note) => note.authorId === user.id}
        renderHeading={renderDayHeading}
        renderItem={(note) => <GratitudeNote note={note} onEdit={editRecord} />}
        emptyState={
          <EmptyState
            icon="flower-outline"
            tone="accent"
            message={t`Start with one small thing from today.`}
            action={{ label: t`Write the first note`, onPress: addRecord }}
          />
        }
      />
      {editorProps && <GratitudeEditor {...editorProps} />}
    </TabScreen>
  );
}
