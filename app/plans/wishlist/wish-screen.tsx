import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { Button } from '@/components/button';
import { RecordScreen } from '@/components/record-screen';
import { ScrollBody } from '@/components/scrolling';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { useEditor } from '@/hooks/use-editor';
import { useRecord } from '@/hooks/use-record';

import type { Wish } from './wish';
import { WishCard } from './wish-card';
import { WishEditor } from './wish-editor';

export function WishScreen({ navigation, route }: ScreenProps<'Wish'>): ReactElement {
  const { record: wish, isLoading } = useRecord('wishItems', route.params.wishId);
  const { editorProps, editRecord } = useEditor<Wish>();
  useMarkViewed('wish-items', [wish]);
  return (
    <>
      <RecordScreen title={t({ message: 'Wish', comment: 'Noun' })} isLoading={isLoading}>
        {wish && (
          <ScrollBody>
            <WishCard wish={wish} onEdit={editRecord} />
            <Button
              label={t`See the whole wishlist`}
              variant="text"
              onPress={() =>
                navigation.popTo('Tabs', { screen: 'Plans', params: { segment: 'wishlist' } })
              }
            />
          </ScrollBody>
        )}
      </RecordScreen>
      {editorProps && <WishEditor {...editorProps} onDeleted={navigation.goBack} />}
    </>
  );
}
