import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/empty-state';
import { FailedWritesBanner } from '@/components/failed-writes-banner';
import { BackHeader, Screen } from '@/components/screen';
import { SwipeList } from '@/components/swipe-list';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { useEditor } from '@/hooks/use-editor';
import { useRecords } from '@/hooks/use-records';

import { type Song, SongCard } from './song-card';
import { SongEditor } from './song-editor';
import { SONG_MESSAGES } from '../record-messages';

export function PlaylistScreen(): ReactElement {
  const { records: songs, isLoading } = useRecords('songs');
  useMarkViewed('songs', songs);
  const { editorProps, addRecord, editRecord } = useEditor<Song>();
  const songCount = songs.length;
  return (
    <Screen
      header={
        <>
          <BackHeader
            title={t`Our playlist`}
            subtitle={
              songCount > 0
                ? plural(songCount, { one: '# song', other: '# songs' })
                : t`Songs that matter`
            }
            rightAction={{ icon: 'add', label: t`Add a song`, isFilled: true, onPress: addRecord }}
          />
          <FailedWritesBanner />
        </>
      }
    >
      <SwipeList
        collection="songs"
        messages={SONG_MESSAGES}
        items={songs}
        isLoading={isLoading}
        renderItem={(song) => <SongCard song={song} onEdit={editRecord} />}
        emptyState={
          <EmptyState
            icon="musical-notes-outline"
            tone="accent"
            message={t`Which song sounds like the two of you?`}
            action={{ label: t`Add your first song`, onPress: addRecord }}
          />
        }
      />
      {editorProps && <SongEditor {...editorProps} />}
    </Screen>
  );
}
