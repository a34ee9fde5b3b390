import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { Button } from '@/components/button';
import { RecordScreen } from '@/components/record-screen';
import { ScrollBody } from '@/components/scrolling';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { useEditor } from '@/hooks/use-editor';
import { useRecord } from '@/hooks/use-record';

import { type Song, SongCard } from './song-card';
import { SongEditor } from './song-editor';

export function SongScreen({ navigation, route }: ScreenProps<'Song'>): ReactElement {
  const { record: song, isLoading } = useRecord('songs', route.params.songId);
  const { editorProps, editRecord } = useEditor<Song>();
  useMarkViewed('songs', [song]);
  return (
    <>
      <RecordScreen title={t`Song`} isLoading={isLoading}>
        {song && (
          <ScrollBody>
            <SongCard song={song} onEdit={editRecord} />
            <Button
              label={t`See the whole playlist`}
              variant="text"
              onPress={() => navigation.navigate('Playlist')}
            />
          </ScrollBody>
        )}
      </RecordScreen>
      {editorProps && <SongEditor {...editorProps} onDeleted={navigation.goBack} />}
    </>
  );
}
