import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

/** An entry of the `objects` table of project.pbxproj. A reference is a `{ value: id }`. */
type ProjectObject = Record<string, unknown>;

export interface XcodeTarget {
  /** Returns the value of a build setting in the Release configuration. */
  getBuildSetting(name: string): string;
  /** Returns the paths, relative to ios/, of the files in the build phase `name`. */
  listPhaseFiles(name: string): string[];
  listDependencyNames(): string[];
  /** Returns the directories, relative to ios/, whose files Xcode adds to the target. */
  listSynchronizedDirectories(): string[];
}

export function readPlist(path: string): Record<string, unknown> {
  return plist.parse(readFileSync(path, 'utf8'));
}

function removeQuotes(value: unknown): string {
  return IOSConfig.XcodeUtils.unquote(String(value));
}

export function readXcodeTarget(projectRoot: string, targetName: string): XcodeTarget {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const sections: Record<string, Record<string, ProjectObject>> = project.hash.project.objects;
  const objects = new Map(Object.values(sections).flatMap((section) => Object.entries(section)));

  function getObject(id: unknown): ProjectObject {
    const object = objects.get(String(id));
    if (!object) throw new Error(`project.pbxproj has no object with id ${String(id)}`);
    return object;
  }

  function listReferences(
    object: ProjectObject,
    key: string,
  ): { value: string; comment: string }[] {
    return Array.isArray(object[key]) ? object[key] : [];
  }

  const [targetId] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  const target = getObject(targetId);
  const [, release] = IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(project, {
    configurationListId: String(target.buildConfigurationList),
    buildConfiguration: 'Release',
  });

  return {
    getBuildSetting: (name) => removeQuotes(release.buildSettings[name]),
    listPhaseFiles: (name) =>
      listReferences(target, 'buildPhases')
        .filter(({ comment }) => comment === name)
        .flatMap(({ value }) => listReferences(getObject(value), 'files'))
        .map(({ value }) => removeQuotes(getObject(getObject(value).fileRef).path)),
    listDependencyNames: () =>
      listReferences(target, 'dependencies').map(({ value }) =>
        removeQuotes(getObject(getObject(value).target).name),
      ),
    listSynchronizedDirectories: () =>
      listReferences(target, 'fileSystemSynchronizedGroups').flatMap(({ value: groupId }) =>
        [...objects.values()]
          .filter((parent) =>
            listReferences(parent, 'children').some(({ value }) => value === groupId),
          )
          .map((parent) => join(removeQuotes(parent.path), removeQuotes(getObject(groupId).path))),
      ),
  };
}
