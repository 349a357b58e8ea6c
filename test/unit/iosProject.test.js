import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import plist from 'plist';
import { describe, expect, onTestFinished, test } from 'vitest';
import xcode from 'xcode';
import { LINKING } from '../../src/navigation/linking';
import { DARK, LIGHT } from '../../src/theme/colors';
import { FONTS } from '../../src/theme/typography';
import {
  findMatches,
  listFiles,
  readJson,
  readLogoPathData,
  readText,
  readXml,
} from '../support/projectFiles';

const APP_DIRECTORY = 'ios/Remanso';
const ASSET_CATALOG = `${APP_DIRECTORY}/Images.xcassets`;
const FONT_FILES = Object.values(FONTS).map(family => `${family}.ttf`);

const readPlist = name => plist.parse(readText(`${APP_DIRECTORY}/${name}`));

const infoPlist = readPlist('Info.plist');
const project = xcode
  .project('ios/Remanso.xcodeproj/project.pbxproj')
  .parseSync();
const { objects: objectsByType, rootObject } = project.hash.project;
const objectsById = Object.assign({}, ...Object.values(objectsByType));

/** Returns `[id, path]` for each file in a group and its subgroups. */
const listFileReferences = (id, parentDirectory) => {
  const { path = '', children } = objectsById[id];
  const fullPath = join(parentDirectory, path.replaceAll('"', ''));
  return children
    ? children.flatMap(child => listFileReferences(child.value, fullPath))
    : [[id, fullPath]];
};

const pathsById = new Map(
  listFileReferences(objectsById[rootObject].mainGroup, 'ios'),
);

const listBuildPhasePaths = phaseType => {
  const [phase] = Object.values(objectsByType[phaseType]);
  return phase.files
    .map(({ value }) => pathsById.get(objectsById[value].fileRef))
    .sort();
};

describe('project.pbxproj', () => {
  test('references only files that exist', () => {
    const isGenerated = path => /Pods|\.app$/.test(path);
    const missingPaths = [...pathsById.values()].filter(
      path => !isGenerated(path) && !existsSync(path),
    );

    expect(missingPaths).toEqual([]);
  });

  test('compiles every source file', () => {
    expect(listBuildPhasePaths('PBXSourcesBuildPhase')).toEqual(
      listFiles(APP_DIRECTORY, /\.(swift|mm)$/),
    );
  });

  test.each(FONT_FILES)('copies %s into the app', fontFile => {
    expect(listBuildPhasePaths('PBXResourcesBuildPhase')).toContain(
      `assets/fonts/${fontFile}`,
    );
  });
});

describe('Info.plist', () => {
  test('registers the theme fonts and the icon font', () => {
    const iconFontFiles = readdirSync(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    );

    expect(infoPlist.UIAppFonts).toEqual(
      [...FONT_FILES, ...iconFontFiles].sort(),
    );
  });

  test('registers the deep link prefixes', () => {
    const schemes = infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes;

    expect(schemes.map(scheme => `${scheme}://`)).toEqual(LINKING.prefixes);
  });

  test('names the scene delegate that Expo provides', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    expect(
      readText('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
    ).toContain(`@objc(${scene.UISceneDelegateClassName})`);
  });

  test.each(['en', 'es'])('has every usage description in %s', language => {
    const strings = readText(
      `${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`,
    );
    const expectedKeys = Object.keys(infoPlist).filter(key =>
      key.endsWith('UsageDescription'),
    );

    expect(findMatches(strings, /^"(\w+)" = ".+";$/gm)).toEqual(expectedKeys);
  });
});

test('the entitlements enable Sign in with Apple', () => {
  expect(readPlist('Remanso.entitlements')).toEqual({
    'com.apple.developer.applesignin': ['Default'],
  });
});

test('the privacy manifest declares no tracking', () => {
  expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
});

describe('the asset catalog', () => {
  test('lists exactly its image files', () => {
    const listedPaths = listFiles(ASSET_CATALOG, /Contents\.json$/).flatMap(
      path => {
        const { images = [] } = readJson(path);
        return images.map(({ filename }) => join(dirname(path), filename));
      },
    );

    expect(listedPaths.sort()).toEqual(
      listFiles(ASSET_CATALOG, /\.(png|svg)$/),
    );
  });

  test('contains the resources of the launch screen', () => {
    const storyboard = readXml(`${APP_DIRECTORY}/LaunchScreen.storyboard`);
    const [{ image, namedColor }] = storyboard.document[0].resources;

    expect(readdirSync(ASSET_CATALOG)).toEqual(
      expect.arrayContaining([
        `${image[0].name}.imageset`,
        `${namedColor[0].name}.colorset`,
      ]),
    );
  });

  test.each([
    ['light', LIGHT],
    ['dark', DARK],
  ])('draws the logo in the %s theme', (appearance, theme) => {
    const [svg] = readXml(
      `${ASSET_CATALOG}/LaunchLogo.imageset/${appearance}.svg`,
    ).svg;
    const [sunPathData, waterPathData] = readLogoPathData();

    expect(svg).toMatchObject({
      circle: [{ fill: theme.tint }],
      path: [
        { d: sunPathData, fill: theme.brand },
        { d: waterPathData, stroke: theme.brand },
      ],
    });
  });
});

describe('copy-firebase-config.sh', () => {
  const CONFIG_FILE = 'GoogleService-Info.plist';

  /** Runs the script in a project that contains `paths`, and lists the built app. */
  const runScript = paths => {
    const directory = mkdtempSync(join(tmpdir(), 'remanso-ios-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    mkdirSync(join(directory, 'Remanso.app'));
    paths.forEach(path => writeFileSync(join(directory, path), ''));
    execFileSync('ios/scripts/copy-firebase-config.sh', {
      env: {
        PATH: process.env.PATH,
        PROJECT_DIR: directory,
        TARGET_BUILD_DIR: directory,
        UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Remanso.app',
      },
    });
    return readdirSync(join(directory, 'Remanso.app'));
  };

  test('copies the config into the app', () => {
    expect(runScript([CONFIG_FILE])).toEqual([CONFIG_FILE]);
  });

  test('succeeds without a config', () => {
    expect(runScript([])).toEqual([]);
  });

  test('removes the copy that an earlier build made', () => {
    expect(runScript([`Remanso.app/${CONFIG_FILE}`])).toEqual([]);
  });
});
