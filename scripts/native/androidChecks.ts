import assert from 'node:assert/strict';
import path from 'node:path';
import type { Document } from '@xmldom/xmldom';
import { SHARE_PATH_SEGMENTS } from '../../server/src/domain/share-paths';
import { darkColors, lightColors, type Colors } from '../../src/theme/colors';
import {
  APP_ID,
  assertFileExists,
  assertIncludes,
  FONT_FILE_NAMES,
  LINK_SCHEME,
  listAttributes,
  listFiles,
  listMatches,
  MODULE_NAME,
  readText,
  readXml,
} from './project';

const PERMISSION_NAMES = [
  'INTERNET',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
];
/** React Native's Gradle plugin sets these manifest placeholders. */
const PLUGIN_PLACEHOLDERS = ['usesCleartextTraffic'];
/** AppCompat's resources have this prefix. */
const LIBRARY_RESOURCE_PATTERN = /\/abc_/;

const THEME_COLOR_NAMES = {
  accent: 'primaryText',
  background: 'background',
  gradient_start: 'gradientStart',
  gradient_end: 'gradientEnd',
} as const;

function checkClasses(mainDirectory: string, manifest: Document): void {
  const packageDirectory = path.join(
    mainDirectory,
    'java',
    ...APP_ID.split('.'),
  );
  const source = listFiles(packageDirectory, '.kt').map(readText).join('\n');
  const classNames = listMatches(source, /^class (\w+)/gm).map(
    className => `.${className}`,
  );
  for (const tagName of ['application', 'activity']) {
    for (const className of listAttributes(manifest, tagName, 'android:name')) {
      assertIncludes(classNames, className, `the classes of ${APP_ID}`);
    }
  }
  assertIncludes(
    listMatches(source, /getMainComponentName\(\).*"(\w+)"/g),
    MODULE_NAME,
    'getMainComponentName',
  );
}

/** Returns the resources that a file defines, such as "color/primary". */
function listDefinedResources(filePath: string): string[] {
  // A directory's name is the resource type, then any qualifiers.
  const type = path.basename(path.dirname(filePath)).split('-')[0];
  if (type !== 'values') {
    return [`${type}/${path.parse(filePath).name}`];
  }
  const document = readXml(filePath);
  return ['color', 'string', 'style'].flatMap(tagName =>
    listAttributes(document, tagName, 'name').map(name => `${tagName}/${name}`),
  );
}

function checkResources(mainDirectory: string): void {
  const definedResources = listFiles(path.join(mainDirectory, 'res')).flatMap(
    listDefinedResources,
  );
  for (const filePath of listFiles(mainDirectory, '.xml')) {
    readXml(filePath);
    const references = listMatches(
      readText(filePath),
      /[">]@((?:color|drawable|mipmap|string|style)\/\w+)/g,
    );
    for (const reference of references.filter(
      name => !LIBRARY_RESOURCE_PATTERN.test(name),
    )) {
      assertIncludes(
        definedResources,
        reference,
        `res/, but ${filePath} uses it`,
      );
    }
  }
}

function checkColors(filePath: string, themeColors: Colors): void {
  const elements = [...readXml(filePath).getElementsByTagName('color')];
  for (const [name, themeName] of Object.entries(THEME_COLOR_NAMES)) {
    const element = elements.find(color => color.getAttribute('name') === name);
    assert(
      element?.textContent === themeColors[themeName],
      `${name} in ${filePath} must be ${themeColors[themeName]}, the theme's ${themeName}.`,
    );
  }
}

function checkLinks(manifest: Document): void {
  assertIncludes(
    listAttributes(manifest, 'data', 'android:scheme'),
    LINK_SCHEME,
    'the intent filters',
  );
  const pathPrefixes = [...manifest.getElementsByTagName('intent-filter')]
    .filter(filter => filter.getAttribute('android:autoVerify') === 'true')
    .flatMap(filter => listAttributes(filter, 'data', 'android:pathPrefix'));
  for (const segment of Object.values(SHARE_PATH_SEGMENTS)) {
    assertIncludes(
      pathPrefixes,
      `/${segment}/`,
      'the autoVerify intent filter',
    );
  }
}

function checkBuildScript(buildScript: string, manifestText: string): void {
  const placeholders = [
    ...PLUGIN_PLACEHOLDERS,
    ...listMatches(buildScript, /manifestPlaceholders\.(\w+) =/g),
  ];
  for (const name of listMatches(manifestText, /\$\{(\w+)\}/g)) {
    assertIncludes(placeholders, name, 'manifestPlaceholders');
  }
  assertIncludes(
    listMatches(buildScript, /namespace "(.+)"/g),
    APP_ID,
    'namespace',
  );
  assertIncludes(
    listMatches(buildScript, /"(scripts\/\w+\.ts)"/g),
    'scripts/checkReleaseConfig.ts',
    'build.gradle',
  );
}

/** Throws at the first class, resource, font or link that is missing or inconsistent. */
export function checkAndroidProject(rootDirectory: string): void {
  const mainDirectory = path.join(rootDirectory, 'android/app/src/main');
  const manifestPath = path.join(mainDirectory, 'AndroidManifest.xml');
  const manifest = readXml(manifestPath);

  checkClasses(mainDirectory, manifest);
  checkLinks(manifest);
  checkResources(mainDirectory);
  checkColors(path.join(mainDirectory, 'res/values/colors.xml'), lightColors);
  checkColors(
    path.join(mainDirectory, 'res/values-night/colors.xml'),
    darkColors,
  );
  checkBuildScript(
    readText(path.join(rootDirectory, 'android/app/build.gradle')),
    readText(manifestPath),
  );
  for (const name of PERMISSION_NAMES) {
    assertIncludes(
      listAttributes(manifest, 'uses-permission', 'android:name'),
      `android.permission.${name}`,
      'the manifest',
    );
  }
  for (const fileName of FONT_FILE_NAMES) {
    assertFileExists(path.join(rootDirectory, 'assets/fonts', fileName));
  }
}
