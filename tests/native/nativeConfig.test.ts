import { LANG_CODES } from '@/domain/languages';
import { runExpo } from '@/scripts/expo';

let config;
let infoPlist;
let manifest;

beforeAll(async () => {
  config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
  const { ios, android } = config._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

function androidPermissions(toolsNode) {
  return manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === toolsNode)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

test('iOS asks, in our own words, only for what the app uses', () => {
  const texts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const ours = expect.stringMatching(/^Saywren /);

  expect(Object.fromEntries(texts)).toEqual({
    NSMicrophoneUsageDescription: ours,
    NSSpeechRecognitionUsageDescription: ours,
    NSPhotoLibraryUsageDescription: ours,
    // expo-dev-client takes this one out of release builds.
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
  });
  expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('iOS asks in each interface language', () => {
  const questions = LANG_CODES.flatMap((lang) => Object.entries(config.locales[lang].ios));

  expect(infoPlist.CFBundleLocalizations).toEqual(LANG_CODES);
  expect(infoPlist).toMatchObject(config.locales.en.ios);
  expect(new Set(questions.map(([, text]) => text)).size).toBe(3 * LANG_CODES.length);
  // Expo writes them into InfoPlist.strings without escaping.
  expect(questions.join()).not.toMatch(/["\\]/);
});

test('Android asks only for what the app uses, and blocks what libraries would add', () => {
  expect(androidPermissions(undefined)).toEqual([
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
  expect(androidPermissions('remove')).toEqual([
    'CAMERA',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('both phones open saywren:// links', () => {
  const filters = manifest.application[0].activity[0]['intent-filter'];
  const androidSchemes = filters.flatMap(({ data = [] }) =>
    data.map(({ $ }) => $['android:scheme'])
  );

  expect(androidSchemes).toContain('saywren');
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('saywren');
});
