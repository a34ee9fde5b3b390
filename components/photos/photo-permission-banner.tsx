import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { useAdapters } from '@/hooks/use-services';
import type { PhotoSource } from '@/services/platform/photo-picker';

const MESSAGES: Record<PhotoSource, MessageDescriptor> = {
  library: msg`Photo access is off. Turn it on, or carry on without.`,
  camera: msg`Camera access is off. Turn it on, or carry on without.`,
};

export function PhotoPermissionBanner({ source }: { source: PhotoSource }): ReactElement {
  const { system } = useAdapters();
  return (
    <Banner
      icon={source === 'camera' ? 'camera-outline' : 'images-outline'}
      message={i18n._(MESSAGES[source])}
      action={{ label: t`Settings`, onPress: system.openSettings }}
    />
  );
}
