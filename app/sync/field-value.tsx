import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/app-text';
import { Column, WrappingRow } from '@/components/layout';
import { Photo } from '@/components/photos/photo';
import { PhotoFrame } from '@/components/photos/photo-frame';
import { useRecordMoneyFormat } from '@/hooks/use-money-format';
import type { Fields, Mutation } from '@/services/outbox/outbox-entry';
import { getDefinition } from '@/services/sync/collections';

import { FIELD_DISPLAYS } from './field-displays';

const THUMBNAIL_SIZE = 64;

function Thumbnails({ photoKeys }: { photoKeys: string[] }): ReactElement {
  const photoCount = photoKeys.length;
  if (photoCount === 0) return <AppText color="textMuted">{t`No photo`}</AppText>;
  return (
    <WrappingRow
      $gap="sm"
      $rowGap="sm"
      accessible
      role="img"
      aria-label={plural(photoCount, { one: '# photo', other: '# photos' })}
    >
      {photoKeys.map((photoKey) => (
        <PhotoFrame key={photoKey} $size={THUMBNAIL_SIZE}>
          <Photo photoKey={photoKey} size="thumbnail" />
        </PhotoFrame>
      ))}
    </WrappingRow>
  );
}

interface FieldValueProps {
  target: Mutation['target'];
  name: string;
  record: Fields;
}

/** One field of a record of any collection, read-only. */
export function FieldValue({ target, name, record }: FieldValueProps): ReactElement | null {
  const value = record[name];
  const moneyFormat = useRecordMoneyFormat(record);
  if (getDefinition(target).photoFields?.includes(name))
    return <Thumbnails photoKeys={[value ?? []].flat() as string[]} />;

  const display = FIELD_DISPLAYS[name];
  if (!display) return null;
  return (
    <Column $gap="none">
      <Caption>{i18n._(display.label)}</Caption>
      {(value ?? '') === '' ? (
        <AppText color="textMuted">{t`Left empty`}</AppText>
      ) : (
        <AppText selectable>{display.formatValue?.(value, moneyFormat) ?? String(value)}</AppText>
      )}
    </Column>
  );
}
