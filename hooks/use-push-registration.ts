import { Mutex } from 'async-mutex';
import { useEffect } from 'react';

import { type ApiClient, unwrapResponse } from '@/services/api/client';
import type { PlatformAdapters } from '@/services/platform/adapters';
import type { DeviceRegistration } from '@/services/platform/notifications';

import { useAccount } from './use-account';
import { useNotificationPermission } from './use-notification-permission';
import { useAdapters, useIsOnline } from './use-services';

/** Failures are ignored, because each foreground tries again. Returns the function that stops. */
function startPushRegistration(
  api: ApiClient,
  { notifications, system }: PlatformAdapters,
): () => void {
  const mutex = new Mutex();
  let registeredToken: string | null = null;
  let isStopped = false;

  function registerDevice(device: DeviceRegistration): void {
    mutex
      .runExclusive(async () => {
        // After a sign-out, the request would take the token from this phone's next session.
        if (isStopped || device.pushToken === registeredToken) return;
        await unwrapResponse(api.PUT('/me/device', { body: device }));
        registeredToken = device.pushToken;
      })
      .catch(() => null);
  }

  function registerCurrentToken(): void {
    notifications.getPushToken().then(registerDevice, () => null);
  }

  const removeTokenListener = notifications.addPushTokenListener(registerDevice);
  const removeForegroundListener = system.addForegroundListener(registerCurrentToken);
  registerCurrentToken();
  return () => {
    isStopped = true;
    removeTokenListener();
    removeForegroundListener();
  };
}

/** Keeps this phone's push token registered with the session while notifications are allowed. */
export function usePushRegistration(): void {
  const adapters = useAdapters();
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const { permission } = useNotificationPermission();
  useEffect(() => {
    if (permission === 'granted' && isOnline) return startPushRegistration(api, adapters);
  }, [permission, isOnline, api, adapters]);
}
