// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's TextDecoder reads only UTF-8, and imported files also come in Windows-1252 and UTF-16.
Object.assign(globalThis, { TextDecoder });
