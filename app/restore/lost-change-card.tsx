import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { getEntryTitle } from '@/app/sync/entry-titles';
import { AppText, Caption, SectionLabel } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { useCopyText } from '@/components/use-copy-text';
import { type Fields, joinTextFields, type Mutation } from '@/services/outbox/outbox-entry';
import type { LostChange, SendBlocker } from '@/services/recovery/lost-changes';
import { getDefinition } from '@/services/sync/collections';
import { formatDate } from '@/utils/date-format';

const BLOCKER_MESSAGES: Record<SendBlocker, MessageDescriptor> = {
  locked: msg`This is locked now, so your change can't be sent.`,
  missingParent: msg`This can be sent once what it responds to is back.`,
  onlyPhotos: msg`You can add photos again from your library.`,
  redacted: msg`This was sealed, so this phone doesn't have what was inside. It can't come back.`,
};

function getVisibleText(target: Mutation['target'], fields: Fields): string {
  if ('startDate' in fields) return formatDate(String(fields.startDate));
  // A capsule that was never sent is still sealed.
  return joinTextFields({ target, fields: fields.isCapsule ? { title: fields.title } : fields });
}

interface LostChangeCardProps {
  change: LostChange;
  onDiscard: () => void;
}

export function LostChangeCard({ change, onDiscard }: LostChangeCardProps): ReactElement {
  const copyText = useCopyText();
  const { mutation, blocker, lostPhotoCount } = change;
  const { target, fields, baseRecord } = mutation;
  const text = getVisibleText(target, { ...baseRecord, ...fields });
  const serverText = baseRecord ? getVisibleText(target, { ...baseRecord }) : text;
  const { privateValues = {} } = getDefinition(target);
  const isPrivate = Object.keys(privateValues).some((name) => name in fields);

  return (
    <Card>
      <WrappingRow $gap="sm" $rowGap="xs">
        <SectionLabel>{getEntryTitle(mutation)}</SectionLabel>
        {isPrivate && <Badge label={t`Only you can see this`} tone="primary" />}
        {lostPhotoCount > 0 && (
          <Badge
            label={plural(lostPhotoCount, { one: '# photo is gone', other: '# photos are gone' })}
            tone="warning"
          />
        )}
      </WrappingRow>
      {text !== '' && <AppText selectable>{text}</AppText>}
      {serverText !== text && <Caption>{t`Your server has “${serverText}” instead.`}</Caption>}
      {blocker && <Caption>{i18n._(BLOCKER_MESSAGES[blocker])}</Caption>}
      <WrappingRow $gap="sm">
        {text !== '' && <PillButton label={t`Copy`} onPress={() => copyText(text)} />}
        <PillButton label={t`Discard`} color="danger" onPress={onDiscard} />
      </WrappingRow>
    </Card>
  );
}
