// Checks what can be checked of the native builds without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { dependencies } from '../package.json';
import { checkAndroidProject } from './native/androidChecks';
import { checkIosProject } from './native/iosChecks';
import { APP_ID } from './native/project';

const CODEGEN_DIRECTORY = '.cache/codegen';
const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Partial<
    Record<string, { platforms: Record<Platform, object | null> }>
  >;
  project: {
    android: { applicationId: string };
    ios: { xcodeProject: { name: string } };
  };
}

function readCodegenName(packageName: string): string | undefined {
  const manifest = JSON.parse(
    readFileSync(`node_modules/${packageName}/package.json`, 'utf8'),
  ) as { codegenConfig?: { name: string; includesGeneratedCode?: boolean } };
  const { name, includesGeneratedCode } = manifest.codegenConfig ?? {};
  return includesGeneratedCode ? undefined : name;
}

function checkAutolinking(packageNames: string[]): void {
  const config = JSON.parse(
    execFileSync('react-native', ['config'], { encoding: 'utf8' }),
  ) as AutolinkingConfig;
  assert.equal(config.project.android.applicationId, APP_ID);
  assert.match(config.project.ios.xcodeProject.name, /^Fairplate\./);
  for (const packageName of packageNames) {
    for (const platform of PLATFORMS) {
      assert(
        config.dependencies[packageName]?.platforms[platform],
        `${packageName} is not autolinked on ${platform}.`,
      );
    }
  }
  console.log(`Autolinking finds all ${packageNames.length} native packages.`);
}

function checkCodegen(platform: Platform, specNames: string[]): void {
  const outputDirectory = `${CODEGEN_DIRECTORY}/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  const options = `--platform ${platform} --outputPath ${outputDirectory}`;
  execFileSync('react-native', ['codegen', ...options.split(' ')], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const generatedPaths = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  });
  for (const specName of specNames) {
    assert(
      generatedPaths.some(generatedPath => generatedPath.includes(specName)),
      `Codegen wrote nothing for ${specName} on ${platform}.`,
    );
  }
  console.log(`Codegen wrote all ${specNames.length} specs for ${platform}.`);
}

const nativePackageNames = Object.keys(dependencies).filter(packageName =>
  existsSync(`node_modules/${packageName}/android/build.gradle`),
);
const specNames = nativePackageNames.flatMap(
  packageName => readCodegenName(packageName) ?? [],
);

checkIosProject('.');
checkAndroidProject('.');
console.log('The iOS and Android projects are consistent.');
checkAutolinking(nativePackageNames);
for (const platform of PLATFORMS) {
  checkCodegen(platform, specNames);
}
