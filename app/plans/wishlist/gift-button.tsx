import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { PillButton } from '@/components/pill-button';
import { useToast } from '@/components/toast';
import { usePeople } from '@/hooks/use-couple';
import { useRecords, useRecordWriter } from '@/hooks/use-records';
import { NO_CURRENCY } from '@/utils/money';

import { useToggleAction } from '../use-toggle-action';
import type { Wish } from './wish';

/** "I'll get this" writes a private gift idea with a copy of `wish`, and never changes `wish`. */
export function GiftButton({ wish }: { wish: Wish }): ReactElement {
  const { title } = wish;
  const partnerName = usePeople().partner.displayName;
  const showToast = useToast();
  const { records, isLoading } = useRecords('giftIdeas');
  const { createRecord, updateRecord, deleteRecord } = useRecordWriter('giftIdeas');
  // Two offline phones of the viewer can each add one.
  const giftIdeas = records.filter(({ wishItemId }) => wishItemId === wish.id);
  const isChosen = giftIdeas.length > 0;

  async function addGiftIdea(): Promise<void> {
    await createRecord({
      title,
      note: null,
      linkText: wish.linkText,
      price: wish.price,
      currency: wish.price ? (wish.currency ?? NO_CURRENCY) : null,
      wishItemId: wish.id,
    });
    showToast(t`It's a surprise. ${partnerName} can't see this.`);
  }

  async function removeGiftIdeas(): Promise<void> {
    for (const giftIdea of giftIdeas) {
      // A note is the viewer's own text, so its idea stays in the list.
      if (giftIdea.note) await updateRecord(giftIdea, { wishItemId: null });
      else await deleteRecord(giftIdea.id);
    }
  }

  const toggleGift = useToggleAction(isChosen ? removeGiftIdeas : addGiftIdea);
  return (
    <PillButton
      icon={isChosen ? 'eye-off' : 'eye-off-outline'}
      color="primary"
      label={isChosen ? t`You're getting this` : t`I'll get this`}
      aria-label={isChosen ? t`You're getting this: ${title}` : t`I'll get this: ${title}`}
      isFilled={isChosen}
      disabled={isLoading}
      onPress={toggleGift}
    />
  );
}
