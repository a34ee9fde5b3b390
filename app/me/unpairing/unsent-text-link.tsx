import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '@/components/list-row';
import { useUnsentItems } from '@/hooks/use-unsent-work';

export function UnsentTextLink(): ReactElement | null {
  const navigation = useNavigation();
  const textCount = useUnsentItems().filter(({ text }) => text !== '').length;
  if (textCount === 0) return null;
  return (
    <RowGroup>
      <ListRow
        icon="create-outline"
        tone="accent"
        title={t`Copy your unsent text`}
        subtitle={plural(textCount, {
          one: '# note is only on this phone',
          other: '# notes are only on this phone',
        })}
        onPress={() => navigation.navigate('UnsentChanges')}
      />
    </RowGroup>
  );
}
