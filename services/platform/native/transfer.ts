import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

function waitUntilForegroundOrAbort(signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const resolveIfDue = (): void => {
      if (AppState.currentState !== 'active' && !signal?.aborted) return;
      subscription.remove();
      signal?.removeEventListener('abort', resolveIfDue);
      resolve();
    };
    const subscription = AppState.addEventListener('change', resolveIfDue);
    signal?.addEventListener('abort', resolveIfDue);
    resolveIfDue();
  });
}

async function runWithScreenAwake<Result>(action: () => Promise<Result>): Promise<Result> {
  const tag = randomUUID();
  // On Android, both calls reject while there is no activity, and so no screen to keep awake.
  activateKeepAwakeAsync(tag).catch(() => undefined);
  try {
    return await action();
  } finally {
    deactivateKeepAwake(tag).catch(() => undefined);
  }
}

/**
 * iOS ends a transfer when the screen locks, so this keeps the screen awake. If the transfer fails
 * after the app went to the background regardless, it starts again when the app returns.
 */
export async function runTransfer<Result>(
  startTransfer: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  let wasInBackground = false;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') wasInBackground = true;
  });
  try {
    return await runWithScreenAwake(startTransfer);
  } catch (error) {
    if (!wasInBackground) throw error;
    await waitUntilForegroundOrAbort(signal);
    if (signal?.aborted) throw error;
    return await runTransfer(startTransfer, signal);
  } finally {
    subscription.remove();
  }
}
