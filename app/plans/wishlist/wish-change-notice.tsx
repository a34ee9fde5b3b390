import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { usePeople } from '@/hooks/use-couple';
import { useRecordWriter } from '@/hooks/use-records';

import { useToggleAction } from '../use-toggle-action';
import type { GiftIdea, WishChange } from './wish';

/** Tells the giver about `change`. Dismissing it detaches the idea from the wish, on every phone. */
export function WishChangeNotice({
  giftIdea,
  change,
}: {
  giftIdea: GiftIdea;
  change: WishChange;
}): ReactElement {
  const { title } = giftIdea;
  const partnerName = usePeople().partner.displayName;
  const { updateRecord } = useRecordWriter('giftIdeas');
  const detachGiftIdea = useToggleAction(() => updateRecord(giftIdea, { wishItemId: null }));
  return (
    <Banner
      icon="eye-off-outline"
      message={
        change === 'got'
          ? t`${partnerName} now has "${title}". It's still in your gift ideas.`
          : t`${partnerName} removed the wish "${title}". It's still in your gift ideas.`
      }
      onDismiss={detachGiftIdea}
    />
  );
}
