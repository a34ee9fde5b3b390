import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { type UnsentTextAction, UnsentTextCard } from '@/components/unsent-text-card';

import { usePhotoDraft } from '../question-drafts';

interface UnsentPhotoCardProps {
  questionKey: string;
  reason: string;
  action?: UnsentTextAction;
}

/** The change to an answer's photo that is still in draft, if there is one. */
export function UnsentPhotoCard({
  questionKey,
  ...cardProps
}: UnsentPhotoCardProps): ReactElement | null {
  const [photoKey, savePhotoDraft] = usePhotoDraft(questionKey);
  const deleteDraft = (): Promise<void> => savePhotoDraft(undefined);
  if (photoKey === undefined) return null;
  return photoKey === null ? (
    <Banner
      icon="image-outline"
      message={t`Your answer still has its photo, because that edit wasn't saved.`}
      onDismiss={deleteDraft}
    />
  ) : (
    <UnsentTextCard {...cardProps} photoKey={photoKey} onDiscard={deleteDraft} />
  );
}
