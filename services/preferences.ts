import { createStore } from 'zustand';

import type { ColorScheme, PaletteId } from '@/constants/palettes';

import type { LanguagePreference } from './language';
import { type KeyValueStore, parseStoredJson } from './platform/storage';

const PREFERENCES_KEY = 'preferences';

interface Preferences {
  colorScheme: ColorScheme | 'system';
  paletteId: PaletteId;
  language: LanguagePreference;
  isAppLockEnabled: boolean;
  /** How long the app may be in the background before it locks. */
  appLockTimeoutMs: number;
}

/** Settings of this phone, which no account owns. */
export class PreferenceStore {
  readonly state = createStore<Preferences>(() => ({
    colorScheme: 'system',
    paletteId: 'blossom',
    language: 'system',
    isAppLockEnabled: false,
    // Android's photo picker and share sheet briefly put the app in the background.
    appLockTimeoutMs: 60_000,
  }));

  constructor(private readonly store: KeyValueStore) {}

  async loadPreferences(): Promise<void> {
    this.state.setState(
      parseStoredJson<Preferences>(await this.store.getItem(PREFERENCES_KEY)) ?? {},
    );
  }

  async updatePreferences(changes: Partial<Preferences>): Promise<void> {
    this.state.setState(changes);
    await this.store.setItem(PREFERENCES_KEY, JSON.stringify(this.state.getState()));
  }
}
