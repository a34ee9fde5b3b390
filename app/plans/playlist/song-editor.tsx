import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { FormTextField } from '@/components/fields/text-field';
import { RecordEditorSheet } from '@/components/record-editor-sheet';
import { TEXT_LIMITS } from '@/constants/limits';
import type { EditorProps } from '@/hooks/use-editor';
import { buildOptionalTextSchema, buildRequiredTextSchema } from '@/utils/validation';

import { FormLinkField } from '../link-field';
import type { Song } from './song-card';
import { SONG_MESSAGES } from '../record-messages';

const songSchema = object({
  title: buildRequiredTextSchema(TEXT_LIMITS.title, () => t`Enter the song's title.`),
  artist: buildRequiredTextSchema(TEXT_LIMITS.title, () => t`Say who it's by.`),
  link: buildOptionalTextSchema(TEXT_LIMITS.link),
  note: buildOptionalTextSchema(TEXT_LIMITS.shortNote),
});

export function SongEditor({ record, onClose, onDeleted }: EditorProps<Song>): ReactElement {
  const form = useForm({
    resolver: yupResolver(songSchema),
    defaultValues: {
      title: record?.title ?? '',
      artist: record?.artist ?? '',
      link: record?.link ?? '',
      note: record?.note ?? '',
    },
  });

  return (
    <RecordEditorSheet
      {...{ form, record, onClose, onDeleted }}
      collection="songs"
      messages={SONG_MESSAGES}
      layout="full"
      buildFields={(song) => ({ ...song, link: song.link || null, note: song.note || null })}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t`Title`}
        placeholder={t`What's it called?`}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('artist')}
        characterLimit={TEXT_LIMITS.title}
      />
      <FormTextField
        control={form.control}
        name="artist"
        label={t`Artist`}
        placeholder={t`Who is it by?`}
        autoCapitalize="words"
        characterLimit={TEXT_LIMITS.title}
      />
      <FormLinkField control={form.control} name="link" label={t`Link`} />
      <FormTextField
        control={form.control}
        name="note"
        label={t`Why it matters`}
        placeholder={t`Optional`}
        multiline
        lineCount={3}
        characterLimit={TEXT_LIMITS.shortNote}
      />
    </RecordEditorSheet>
  );
}
