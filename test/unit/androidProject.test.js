import { basename, dirname } from 'node:path';
import { expect, test } from 'vitest';
import { LINKING } from '../../src/navigation/linking';
import { DARK, LIGHT } from '../../src/theme/colors';
import {
  findMatches,
  listFiles,
  readJson,
  readLogoPathData,
  readText,
  readXml,
} from '../support/projectFiles';

const SOURCE_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/res`;
const MANIFEST_PATH = `${SOURCE_DIRECTORY}/AndroidManifest.xml`;

const resourcePaths = listFiles(RESOURCE_DIRECTORY, /\.xml$/);
const [application] = readXml(MANIFEST_PATH).manifest[0].application;

/** Returns the ids that a resource file defines, such as `color/page`. */
const listResourceIds = path => {
  const { resources } = readXml(path);
  if (resources) {
    const { color = [], string = [], style = [] } = resources[0];
    return Object.entries({ color, string, style }).flatMap(
      ([type, elements]) => elements.map(({ name }) => `${type}/${name}`),
    );
  }
  const [type] = basename(dirname(path)).split('-');
  return [`${type}/${basename(path, '.xml')}`];
};

test('every referenced resource is defined', () => {
  const referencedIds = [MANIFEST_PATH, ...resourcePaths].flatMap(path =>
    findMatches(readText(path), /@(\w+\/[\w.]+)/g),
  );

  expect(resourcePaths.flatMap(listResourceIds)).toEqual(
    expect.arrayContaining(referencedIds),
  );
});

test('the small icon of reminders is a drawable', () => {
  const [iconName] = findMatches(
    readText('src/native/reminders.ts'),
    /smallIcon: '(\w+)'/g,
  );

  expect(resourcePaths.flatMap(listResourceIds)).toContain(
    `drawable/${iconName}`,
  );
});

test.each([
  ['expo-audio', 'expo.modules.audio.'],
  ['react-native-video', 'com.brentvatne.'],
])('the playback service of %s is an installed class', (library, prefix) => {
  const service = application.service.find(({ name }) =>
    name.startsWith(prefix),
  );
  const javaDirectory = `node_modules/${library}/android/src/main/java`;

  expect(listFiles(javaDirectory, /\.kt$/)).toContain(
    `${javaDirectory}/${service.name.replaceAll('.', '/')}.kt`,
  );
});

test('the activity handles the deep link prefixes', () => {
  const prefixes = application.activity[0]['intent-filter']
    .flatMap(filter => filter.data ?? [])
    .map(({ scheme }) => `${scheme}://`);

  expect(prefixes).toEqual(LINKING.prefixes);
});

test.each([
  ['values', LIGHT],
  ['values-night', DARK],
])('the colors in %s match the theme', (directory, theme) => {
  const { resources } = readXml(
    `${RESOURCE_DIRECTORY}/${directory}/colors.xml`,
  );
  const colors = resources[0].color.map(color => [color.name, color['#text']]);

  expect(theme).toMatchObject(Object.fromEntries(colors));
});

test.each([
  'drawable/ic_launcher_foreground.xml',
  'drawable/ic_notification.xml',
  'drawable/launch_logo.xml',
  'mipmap-anydpi/ic_launcher.xml',
])('%s draws the logo', path => {
  const [group] = readXml(`${RESOURCE_DIRECTORY}/${path}`).vector[0].group;

  expect(group.path.map(({ pathData }) => pathData)).toEqual(
    readLogoPathData(),
  );
});

test.each([
  ['google-services', 'gmsGoogleServicesGradle'],
  ['firebase-crashlytics-gradle', 'firebaseCrashlyticsGradle'],
])(
  'the %s plugin has the version that React Native Firebase expects',
  (plugin, versionKey) => {
    const { sdkVersions } = readJson(
      'node_modules/@react-native-firebase/app/package.json',
    );

    expect(readText('android/build.gradle')).toContain(
      `:${plugin}:${sdkVersions.android[versionKey]}"`,
    );
  },
);
