import { t } from '@lingui/core/macro';
import { type ReactElement, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';

import { searchMemories, sortMemories } from '@/app/memories/timeline/timeline';
import { Caption, SectionLabel } from '@/components/app-text';
import { EditorSheet } from '@/components/editor-sheet';
import { SearchField } from '@/components/fields/search-field';
import { Photo } from '@/components/photos/photo';
import { PhotoFrame } from '@/components/photos/photo-frame';
import { FormPhotosField } from '@/components/photos/photos-field';
import { VIRTUALIZATION_PROPS } from '@/components/scrolling';
import { Touchable } from '@/components/touchable';
import { getRadius } from '@/constants/theme';
import { useCoverPhoto } from '@/hooks/use-cover-photo';
import { useRecords } from '@/hooks/use-records';
import { useUnseenIds } from '@/hooks/use-unseen';
import { isLocalPhotoKey } from '@/services/outbox/photo-keys';

const PhotoOption = styled(Touchable)<{ $isSelected: boolean }>`
  padding: 2px;
  border: 2px solid
    ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'background']};
  border-radius: ${getRadius('card')};
`;

interface MemoryPhoto {
  key: string;
  memoryId: string;
  title: string;
  photoNumber: number;
}

/** Returns the uploaded photos of the memories that match `query`, except unopened capsules. */
function useMemoryPhotos(query: string): MemoryPhoto[] {
  const { records } = useRecords('memories');
  const unseenIds = useUnseenIds('memories');
  return useMemo(
    () =>
      sortMemories(searchMemories(records, query))
        .filter(({ id, isCapsule }) => !(isCapsule && unseenIds.has(id)))
        .flatMap(({ id: memoryId, title, photoKeys }) =>
          photoKeys.map((key, index) => ({ key, memoryId, title, photoNumber: index + 1 })),
        )
        .filter(({ key }) => !isLocalPhotoKey(key)),
    [records, query, unseenIds],
  );
}

export function CoverSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { coverPhotoKey, setCoverPhoto } = useCoverPhoto();
  // Saving without a change must not undo a cover that the partner has set meanwhile.
  const [initialKey] = useState(coverPhotoKey);
  const form = useForm({ defaultValues: { photoKeys: initialKey ? [initialKey] : [] } });
  const [selectedKey] = useWatch({ control: form.control, name: 'photoKeys' });
  const [query, setQuery] = useState('');
  const memoryPhotos = useMemoryPhotos(query);
  const memories = useRecords('memories').records;

  async function saveCover({ photoKeys }: { photoKeys: string[] }): Promise<void> {
    const photoKey = photoKeys[0] ?? null;
    if (photoKey === initialKey) return;
    const sourceMemory = memories.find((memory) => photoKey && memory.photoKeys.includes(photoKey));
    await setCoverPhoto(photoKey, sourceMemory?.id);
  }

  function renderOption({ key, title, photoNumber }: MemoryPhoto): ReactElement {
    return (
      <PhotoOption
        role="radio"
        aria-label={t`${title}, photo ${photoNumber}`}
        aria-checked={key === selectedKey}
        $isSelected={key === selectedKey}
        onPress={() => form.setValue('photoKeys', [key], { shouldDirty: true })}
      >
        <PhotoFrame $size={96}>
          <Photo photoKey={key} size="thumbnail" />
        </PhotoFrame>
      </PhotoOption>
    );
  }

  return (
    <EditorSheet title={t`Cover photo`} form={form} onSave={saveCover} onClose={onClose}>
      <FormPhotosField control={form.control} name="photoKeys" maxCount={1} />
      {(memoryPhotos.length > 0 || query !== '') && (
        <>
          <SectionLabel>{t`From a memory`}</SectionLabel>
          <SearchField
            placeholder={t`Search your memories`}
            value={query}
            onChangeText={setQuery}
          />
          <FlatList
            {...VIRTUALIZATION_PROPS}
            horizontal
            role="radiogroup"
            aria-label={t`From a memory`}
            keyboardShouldPersistTaps="handled"
            data={memoryPhotos}
            renderItem={({ item }) => renderOption(item)}
            ListEmptyComponent={<Caption>{t`No memories match. Try another word.`}</Caption>}
          />
        </>
      )}
    </EditorSheet>
  );
}
