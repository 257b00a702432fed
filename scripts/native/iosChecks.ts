import assert from 'node:assert/strict';
import path from 'node:path';
import { parse as parsePlist } from 'plist';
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
import { readXcodeTarget, type XcodeTarget } from './xcodeProject';

/** The icon package's pod copies this font into the app. */
const ICON_FONT_FILE_NAME = 'Ionicons.ttf';

/** The Info.plist key that each handler in the Podfile's `setup_permissions` needs. */
const USAGE_DESCRIPTION_KEYS = {
  Camera: 'NSCameraUsageDescription',
  LocationWhenInUse: 'NSLocationWhenInUseUsageDescription',
};

interface InfoPlist extends Record<string, unknown> {
  CFBundleURLTypes?: { CFBundleURLSchemes: string[] }[];
  UIAppFonts?: string[];
  UIApplicationSceneManifest?: {
    UISceneConfigurations?: {
      UIWindowSceneSessionRoleApplication?: {
        UISceneDelegateClassName?: string;
      }[];
    };
  };
  UILaunchStoryboardName?: string;
}

type Entitlements = Partial<Record<string, string[]>>;

function readPlist<Plist>(filePath: string): Plist {
  // The plist parser tolerates malformed XML, which Xcode does not.
  readXml(filePath);
  return parsePlist(readText(filePath)) as Plist;
}

function listResourceNames(target: XcodeTarget): string[] {
  return target.resourcePaths.map(filePath => path.basename(filePath));
}

function checkTargetFiles(rootDirectory: string, target: XcodeTarget): void {
  [...target.sourcePaths, ...target.resourcePaths].forEach(assertFileExists);
  for (const filePath of listFiles(
    path.join(rootDirectory, 'ios/Fairplate'),
    '.swift',
  )) {
    assertIncludes(target.sourcePaths, filePath, 'the Sources build phase');
  }
  assertIncludes(
    listResourceNames(target),
    'PrivacyInfo.xcprivacy',
    'the Resources build phase',
  );
  readPlist(path.join(rootDirectory, 'ios/Fairplate/PrivacyInfo.xcprivacy'));

  const scriptPaths = listMatches(
    target.shellScripts.join('\n'),
    /(scripts\/\w+\.ts)/g,
  );
  assertIncludes(
    scriptPaths,
    'scripts/checkReleaseConfig.ts',
    'the script build phases',
  );
}

function checkScene(info: InfoPlist, target: XcodeTarget): void {
  const [scene] =
    info.UIApplicationSceneManifest?.UISceneConfigurations
      ?.UIWindowSceneSessionRoleApplication ?? [];
  assert(
    scene?.UISceneDelegateClassName,
    'Info.plist names no UISceneDelegateClassName.',
  );
  const source = target.sourcePaths.map(readText).join('\n');
  const classNames = listMatches(
    source,
    /^class (\w+):.*\bUIWindowSceneDelegate\b/gm,
  );
  assertIncludes(
    classNames.map(className => `$(PRODUCT_MODULE_NAME).${className}`),
    scene.UISceneDelegateClassName,
    'the compiled scene delegates',
  );
  assertIncludes(
    listMatches(source, /withModuleName: "(\w+)"/g),
    MODULE_NAME,
    'the startReactNative call',
  );
}

function checkFonts({ UIAppFonts = [] }: InfoPlist, target: XcodeTarget): void {
  for (const fileName of [...FONT_FILE_NAMES, ICON_FONT_FILE_NAME]) {
    assertIncludes(UIAppFonts, fileName, 'UIAppFonts');
  }
  const bundledNames = [...listResourceNames(target), ICON_FONT_FILE_NAME];
  for (const fileName of UIAppFonts) {
    assertIncludes(bundledNames, fileName, 'the Resources build phase');
  }
}

function checkImageSet(directory: string): void {
  const { images } = JSON.parse(
    readText(path.join(directory, 'Contents.json')),
  ) as { images: { filename: string }[] };
  for (const { filename } of images) {
    assertFileExists(path.join(directory, filename));
  }
}

function checkLaunchScreen(
  appDirectory: string,
  info: InfoPlist,
  target: XcodeTarget,
): void {
  const fileName = `${info.UILaunchStoryboardName}.storyboard`;
  assertIncludes(
    listResourceNames(target),
    fileName,
    'the Resources build phase',
  );
  const storyboard = readXml(path.join(appDirectory, fileName));
  for (const imageName of listAttributes(storyboard, 'imageView', 'image')) {
    checkImageSet(
      path.join(appDirectory, `Images.xcassets/${imageName}.imageset`),
    );
  }
}

function checkPermissions(iosDirectory: string, info: InfoPlist): void {
  const podfile = readText(path.join(iosDirectory, 'Podfile'));
  const handlerList = listMatches(
    podfile,
    /setup_permissions\(\[([^\]]*)/g,
  ).join();
  for (const [handler, key] of Object.entries(USAGE_DESCRIPTION_KEYS)) {
    assertIncludes(
      listMatches(handlerList, /'(\w+)'/g),
      handler,
      "the Podfile's setup_permissions",
    );
    assert(info[key], `${key} is missing from Info.plist.`);
  }
}

function checkAppearance(info: InfoPlist): void {
  assert(
    !info.UIUserInterfaceStyle,
    "UIUserInterfaceStyle stops the app from following the phone's appearance.",
  );
  assert(
    info.UIViewControllerBasedStatusBarAppearance === true,
    "The navigator's statusBarStyle needs UIViewControllerBasedStatusBarAppearance to be true.",
  );
}

function checkEntitlements(
  entitlements: Entitlements,
  settings: XcodeTarget['buildSettings'][number],
): void {
  const signInKey = 'com.apple.developer.applesignin';
  assertIncludes(entitlements[signInKey], 'Default', signInKey);
  const domainsKey = 'com.apple.developer.associated-domains';
  assertIncludes(
    entitlements[domainsKey],
    'applinks:$(ASSOCIATED_DOMAIN)',
    domainsKey,
  );
  assertIncludes(
    Object.keys(settings),
    'ASSOCIATED_DOMAIN',
    'the build settings',
  );
}

/** Throws at the first class, file, font or entitlement that is missing or inconsistent. */
export function checkIosProject(rootDirectory: string): void {
  const iosDirectory = path.join(rootDirectory, 'ios');
  const appDirectory = path.join(iosDirectory, 'Fairplate');
  const target = readXcodeTarget(iosDirectory);
  checkTargetFiles(rootDirectory, target);

  for (const settings of target.buildSettings) {
    assertIncludes(
      [settings.PRODUCT_BUNDLE_IDENTIFIER],
      APP_ID,
      'PRODUCT_BUNDLE_IDENTIFIER',
    );
    checkImageSet(
      path.join(
        appDirectory,
        `Images.xcassets/${settings.ASSETCATALOG_COMPILER_APPICON_NAME}.appiconset`,
      ),
    );
    checkEntitlements(
      readPlist(`${iosDirectory}/${settings.CODE_SIGN_ENTITLEMENTS}`),
      settings,
    );

    const info = readPlist<InfoPlist>(
      `${iosDirectory}/${settings.INFOPLIST_FILE}`,
    );
    checkScene(info, target);
    checkFonts(info, target);
    checkLaunchScreen(appDirectory, info, target);
    checkPermissions(iosDirectory, info);
    checkAppearance(info);
    assertIncludes(
      info.CFBundleURLTypes?.flatMap(type => type.CFBundleURLSchemes),
      LINK_SCHEME,
      'CFBundleURLSchemes',
    );
  }
}
