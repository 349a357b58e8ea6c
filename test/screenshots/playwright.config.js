import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.mjs';
import {
  ALL_VARIANTS,
  DEFAULT_VARIANTS,
  getVariantOptions,
} from './variants.js';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'capture.test.js',
  outputDir: '../../test-results/screenshots',
  globalSetup: '../support/browserSetup.js',
  globalTeardown: './writeReport.js',
  workers: '75%',
  projects: ALL_VARIANTS.map(name => ({
    name,
    default: DEFAULT_VARIANTS.includes(name),
    use: getVariantOptions(name),
  })),
});
