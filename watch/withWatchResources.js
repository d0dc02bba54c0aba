const { existsSync, readdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { IOSConfig, withFinalizedMod } = require('expo/config-plugins');

const TARGET_NAME = 'TurnlineWatch';
const GROUP_NAME = 'TurnlineWatchResources';
const LIBRARY_PATHS = ['src/library/profiles.json', 'src/library/protocols.json'];
const SOUND_DIRECTORY = 'assets/sounds';
// @bacons/apple-targets only warns when it cannot generate the icon.
const ICON_SET_PATH = `watch/${TARGET_NAME}/Assets.xcassets/AppIcon.appiconset/Contents.json`;

function listResourcePaths(projectRoot) {
  const soundPaths = readdirSync(path.join(projectRoot, SOUND_DIRECTORY))
    .filter((name) => name.endsWith('.wav'))
    .map((name) => `${SOUND_DIRECTORY}/${name}`);
  if (soundPaths.length === 0) throw new Error(`${SOUND_DIRECTORY} contains no .wav file.`);
  return [...LIBRARY_PATHS, ...soundPaths];
}

function addResources(projectRoot) {
  const resourcePaths = listResourcePaths(projectRoot);
  for (const requiredPath of [...resourcePaths, ICON_SET_PATH]) {
    if (!existsSync(path.join(projectRoot, requiredPath))) {
      throw new Error(`${TARGET_NAME} requires ${requiredPath}, which does not exist.`);
    }
  }

  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
  IOSConfig.XcodeUtils.ensureGroupRecursively(project, GROUP_NAME);
  for (const resourcePath of resourcePaths) {
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: `../${resourcePath}`,
      groupName: GROUP_NAME,
      isBuildFile: true,
      project,
      targetUuid,
    });
  }
  writeFileSync(project.filepath, project.writeSync({ omitEmptyValues: true }));
}

/**
 * Adds the phone's library and beep clips to the watch bundle, by reference, so that the two apps
 * cannot be built from different copies. It is a finalized mod because @bacons/apple-targets
 * creates the target after every standard mod has run.
 */
module.exports = function withWatchResources(config) {
  return withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      addResources(modConfig.modRequest.projectRoot);
      return modConfig;
    },
  ]);
};
