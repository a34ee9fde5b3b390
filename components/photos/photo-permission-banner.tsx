import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { useAdapters } from '@/hooks/use-services';
import type { PhotoSource } from '@/services/platform/photo-picker';

const MESSAGES: Record<PhotoSource, string> = {
  library: 'Photo access is off. Turn it on, or carry on without.',
  camera: 'Camera access is off. Turn it on, or carry on without.',
};

export function PhotoPermissionBanner({ source }: { source: PhotoSource }): ReactElement {
  const { system } = useAdapters();
  return (
    <Banner
      icon={source === 'camera' ? 'camera-outline' : 'images-outline'}
      message={MESSAGES[source]}
      action={{ label: 'Settings', onPress: system.openSettings }}
    />
  );
}
