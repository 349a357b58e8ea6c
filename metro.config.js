const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { getDefaultConfig: getExpoConfig } = require('expo/metro-config');

const { API_URL = '' } = process.env;
const HTTPS_URL_PATTERN = /^https:\/\/[^\s?#]*[^\s?#/]$/;

const expoConfig = getExpoConfig(__dirname);

module.exports = mergeConfig(getDefaultConfig(__dirname), expoConfig, {
  // Babel inlines API_URL, so a cached transform is valid for one value only.
  cacheVersion: API_URL,
  transformer: {
    // Metro calls this once per bundle, whether Gradle, Xcode or the CLI requests it.
    async getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev && !HTTPS_URL_PATTERN.test(API_URL)) {
        throw new Error(
          `A release bundle requires API_URL to be an https URL without a trailing slash. Received "${API_URL}".`,
        );
      }
      return expoConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
});
