import { createRequire } from 'node:module';

// Playwright compiles src/ as CommonJS, whose named exports `import` cannot resolve.
const require = createRequire(import.meta.url);

export const { createI18n } = require('../../src/i18n/createI18n');
export const { SCREENS } = require('../../src/navigation/screens');
