import type { ReactElement } from 'react';

import { TintGradient } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { Photo } from '@/components/photos/photo';
import { PhotoFrame } from '@/components/photos/photo-frame';

import type { CapsuleState, Memory } from '../memory';

const THUMBNAIL_SIZE = 72;
const CAPSULE_ICONS: Record<CapsuleState, IconName> = {
  refused: 'lock-open',
  sealed: 'lock-closed',
  ready: 'gift',
  opened: 'mail-open',
};

export function MemoryThumbnail({
  memory,
  capsuleState = null,
}: {
  memory: Memory;
  capsuleState?: CapsuleState | null;
}): ReactElement {
  const [coverKey] = memory.photoKeys;
  if (coverKey && capsuleState !== 'ready') {
    return (
      <PhotoFrame $size={THUMBNAIL_SIZE}>
        <Photo photoKey={coverKey} size="thumbnail" />
      </PhotoFrame>
    );
  }
  return (
    <PhotoFrame $size={THUMBNAIL_SIZE}>
      <TintGradient />
      <Icon
        name={capsuleState ? CAPSULE_ICONS[capsuleState] : 'leaf'}
        size={26}
        color={capsuleState ? 'accent' : 'primary'}
      />
    </PhotoFrame>
  );
}
