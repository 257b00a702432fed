import assert from 'node:assert/strict';
import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { readText } from './project';

/** The fields that the checks read, from any kind of object in project.pbxproj. */
interface XcodeObject {
  isa: string;
  path?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  buildPhases?: string[];
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Partial<Record<string, string>>;
  shellScript?: string;
}

/** Reads what the app's target builds. File paths include `iosDirectory`. */
export function readXcodeTarget(iosDirectory: string) {
  const projectPath = path.join(
    iosDirectory,
    'Fairplate.xcodeproj/project.pbxproj',
  );
  const objects = parse(readText(projectPath)).objects as Record<
    string,
    XcodeObject
  >;

  function getObject(id = ''): XcodeObject {
    const object = objects[id];
    assert(object, `${projectPath} refers to the undefined object "${id}".`);
    return object;
  }

  /** An object's path is relative to its group's. */
  function resolvePath(id = ''): string {
    const groupId = Object.keys(objects).find(key =>
      getObject(key).children?.includes(id),
    );
    return path.join(
      groupId ? resolvePath(groupId) : iosDirectory,
      getObject(id).path ?? '',
    );
  }

  const target = Object.values(objects).find(
    ({ isa }) => isa === 'PBXNativeTarget',
  );
  const phases = target?.buildPhases?.map(id => getObject(id)) ?? [];
  const { buildConfigurations = [] } = getObject(
    target?.buildConfigurationList,
  );

  function listPhaseFiles(isa: string): string[] {
    return phases
      .filter(phase => phase.isa === isa)
      .flatMap(phase => phase.files ?? [])
      .map(id => resolvePath(getObject(id).fileRef));
  }

  return {
    sourcePaths: listPhaseFiles('PBXSourcesBuildPhase'),
    resourcePaths: listPhaseFiles('PBXResourcesBuildPhase'),
    shellScripts: phases.flatMap(phase => phase.shellScript ?? []),
    /** One for each build configuration. */
    buildSettings: buildConfigurations.map(
      id => getObject(id).buildSettings ?? {},
    ),
  };
}

export type XcodeTarget = ReturnType<typeof readXcodeTarget>;
