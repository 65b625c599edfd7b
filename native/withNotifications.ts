import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  CodeGenerator,
  IOSConfig,
  withAppDelegate,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';
import sharp from 'sharp';

const ICON_PIXELS = 96;

function withLineAfter(source: string, anchor: RegExp, line: string): string {
  const addition = { newSrc: line, tag: 'notifications', comment: '//' };
  return CodeGenerator.mergeContents({ src: source, anchor, offset: 1, ...addition }).contents;
}

const withBridgingHeader: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (mod) => {
      const sources = IOSConfig.Paths.getSourceRoot(mod.modRequest.projectRoot);
      const header = path.join(sources, `${path.basename(sources)}-Bridging-Header.h`);
      const contents = await readFile(header, 'utf8');
      await writeFile(header, withLineAfter(contents, /^/, '#import "RNNotifications.h"'));
      return mod;
    },
  ]);

const withMonitoringFromLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    const call = '    RNNotifications.startMonitorNotifications()';
    mod.modResults.contents = withLineAfter(contents, /reactNativeFactory = factory/, call);
    return mod;
  });

// The library looks for this name. Without it, the status bar shows the app's icon as a blank disc.
const withStatusBarIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const folder = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      await mkdir(folder, { recursive: true });
      await sharp(path.join(projectRoot, 'assets/adaptive-icon.png'))
        .trim()
        .resize(ICON_PIXELS, ICON_PIXELS, { fit: 'contain', background: 'transparent' })
        .toFile(path.join(folder, 'notification_icon.png'));
      return mod;
    },
  ]);

const withPermission: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withPermissions(config, ['android.permission.POST_NOTIFICATIONS']);

const STEPS = [withBridgingHeader, withMonitoringFromLaunch, withStatusBarIcon, withPermission];

/** Sets up react-native-notifications, which has no config plugin, for local notifications. */
export const withNotifications: ConfigPlugin = (config) =>
  STEPS.reduce((current, step) => step(current), config);
