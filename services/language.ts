import { i18n } from '@lingui/core';

import { messages } from '../constants/locales/en.po';

/** Call this before any message is formatted. */
export function activateCatalog(): void {
  i18n.loadAndActivate({ locale: 'en', messages });
}
