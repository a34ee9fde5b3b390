/** Hermes lacks Intl.Locale and Intl.PluralRules, which plural messages need. */
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
