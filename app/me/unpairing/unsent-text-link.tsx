import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '@/components/list-row';
import { useUnsentTexts } from '@/hooks/use-unsent-work';
import { formatCount } from '@/utils/text';

export function UnsentTextLink(): ReactElement | null {
  const navigation = useNavigation();
  const textCount = useUnsentTexts().length;
  if (textCount === 0) return null;
  return (
    <RowGroup>
      <ListRow
        icon="create-outline"
        tone="accent"
        title="Copy your unsent text"
        subtitle={`${formatCount(textCount, 'note')} from your closed space`}
        onPress={() => navigation.navigate('UnsentText')}
      />
    </RowGroup>
  );
}
