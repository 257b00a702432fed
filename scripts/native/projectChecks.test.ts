import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './androidChecks';
import { checkIosProject } from './iosChecks';

const INFO_PLIST = 'ios/Fairplate/Info.plist';
const ENTITLEMENTS = 'ios/Fairplate/Fairplate.entitlements';
const XCODE_PROJECT = 'ios/Fairplate.xcodeproj/project.pbxproj';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';
/** Leaves out what a native build adds. */
const COPIED_PATHS = [
  'ios/Fairplate',
  'ios/Podfile',
  XCODE_PROJECT,
  'android/app/src',
  'android/app/build.gradle',
  'assets/fonts',
];

let rootDirectory: string;

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'fairplate-native-'));
  for (const copiedPath of COPIED_PATHS) {
    cpSync(copiedPath, path.join(rootDirectory, copiedPath), {
      recursive: true,
    });
  }
});
afterEach(() => rmSync(rootDirectory, { recursive: true }));

function replaceInFile(
  relativePath: string,
  text: string,
  replacement: string,
) {
  const filePath = path.join(rootDirectory, relativePath);
  writeFileSync(
    filePath,
    readFileSync(filePath, 'utf8').replace(text, replacement),
  );
}

function checkProjects() {
  checkIosProject(rootDirectory);
  checkAndroidProject(rootDirectory);
}

test('accepts the committed projects', () => {
  expect(checkProjects).not.toThrow();
});

test.each([
  'assets/fonts/Inter-Bold.ttf',
  ENTITLEMENTS,
  'ios/Fairplate/SceneDelegate.swift',
  'ios/Fairplate/Images.xcassets/LaunchGradient.imageset/gradient-dark.png',
])('rejects a missing %s', relativePath => {
  rmSync(path.join(rootDirectory, relativePath));

  expect(checkProjects).toThrow(`${relativePath} does not exist`);
});

test.each([
  ['malformed XML', INFO_PLIST, '</array>', '', 'not well-formed'],
  [
    'an unknown scene delegate',
    INFO_PLIST,
    '.SceneDelegate',
    '.MainScene',
    'MainScene is missing',
  ],
  [
    'a missing scene manifest',
    INFO_PLIST,
    'UIApplicationSceneManifest',
    'Other',
    'no UISceneDelegateClassName',
  ],
  [
    'an unlisted font',
    INFO_PLIST,
    '<string>Inter-Bold.ttf</string>',
    '',
    'Inter-Bold.ttf is missing',
  ],
  [
    'a missing usage description',
    INFO_PLIST,
    'NSCameraUsageDescription',
    'Other',
    'NSCameraUsageDescription is missing',
  ],
  [
    'a missing entitlement',
    ENTITLEMENTS,
    'applesignin',
    'other',
    'com.apple.developer.applesignin',
  ],
  [
    'an uncompiled source file',
    XCODE_PROJECT,
    '5C3E1A7B90D24F6E8A41C702 /* SceneDelegate.swift in Sources */,',
    '',
    'missing from the Sources',
  ],
  [
    'an unknown activity',
    MANIFEST,
    '.MainActivity',
    '.HomeActivity',
    '.HomeActivity is missing',
  ],
  [
    'an undeclared link path',
    MANIFEST,
    '/places/',
    '/other/',
    '/places/ is missing',
  ],
  [
    'an unset placeholder',
    MANIFEST,
    'appLinkHost',
    'otherHost',
    'otherHost is missing',
  ],
  [
    'an undefined resource',
    `${RESOURCES}/values/colors.xml`,
    '"primary"',
    '"other"',
    'color/primary is missing',
  ],
  [
    "a color that is not the theme's",
    `${RESOURCES}/values-night/colors.xml`,
    '#121417',
    '#000000',
    'must be #121417',
  ],
])('rejects %s', (_title, relativePath, text, replacement, expected) => {
  replaceInFile(relativePath, text, replacement);

  expect(checkProjects).toThrow(expected);
});
