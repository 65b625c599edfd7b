import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { gradients } from './config/theme';
import { LANG_CODES, type LangCode } from './domain/languages';
import { ALL_TEXTS } from './locales';
import { withNotifications } from './native/withNotifications';

const APP_ID = 'com.saywren.app';
const [BRAND_GROUND] = gradients.green;

const PERMISSION_TEXTS = ALL_TEXTS.en.common.permissions;

// Expo's template and some libraries ask for these, and nothing in the app needs them.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const plugins: ExpoConfig['plugins'] = [
  ['expo-router', { sitemap: false }],
  [
    'expo-splash-screen',
    { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_GROUND },
  ],
  ['expo-localization', { supportedLocales: LANG_CODES }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-image-picker',
    {
      photosPermission: PERMISSION_TEXTS.photos,
      cameraPermission: false,
      // `false` here would take the microphone from the whole app.
      microphonePermission: PERMISSION_TEXTS.microphone,
    },
  ],
  [
    'expo-speech-recognition',
    {
      microphonePermission: PERMISSION_TEXTS.microphone,
      speechRecognitionPermission: PERMISSION_TEXTS.speechRecognition,
    },
  ],
  [
    'react-native-audio-api',
    {
      iosBackgroundMode: true,
      iosMicrophonePermission: PERMISSION_TEXTS.microphone,
      androidPermissions: ['android.permission.RECORD_AUDIO'],
      // Ours is in native/ongoing-call.
      androidForegroundService: false,
      disableFFmpeg: true,
      disableStaticExternalLibs: true,
    },
  ],
];

/** Android words its own permission questions. */
function nativeTexts(lang: LangCode) {
  const { microphone, speechRecognition, photos } = ALL_TEXTS[lang].common.permissions;
  return {
    ios: {
      NSMicrophoneUsageDescription: microphone,
      NSSpeechRecognitionUsageDescription: speechRecognition,
      NSPhotoLibraryUsageDescription: photos,
    },
  };
}

function setting(name: string): string | undefined {
  const value = process.env[name]?.trim();
  return value === '' ? undefined : value;
}

function serverOrigin(): string | undefined {
  const address = setting('SAYWREN_SERVER_URL');
  if (address === undefined) return undefined;
  if (/^https?:\/\//i.test(address) && URL.canParse(address)) return new URL(address).origin;
  throw new Error('SAYWREN_SERVER_URL must be an address such as https://saywren.example.com');
}

export const appConfig: ExpoConfig = {
  name: 'Saywren',
  slug: 'saywren',
  version: '1.0.0',
  // Google sends people back to the app by its id.
  scheme: ['saywren', APP_ID],
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_GROUND,
    },
    // Cached chats would otherwise outlive a sign-out, in a backup.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  locales: Object.fromEntries(LANG_CODES.map((lang) => [lang, nativeTexts(lang)])),
  updates: { enabled: false },
  plugins,
  extra: {
    serverUrl: serverOrigin(),
    googleClientIds: {
      web: setting('SAYWREN_GOOGLE_WEB_CLIENT_ID'),
      ios: setting('SAYWREN_GOOGLE_IOS_CLIENT_ID'),
      android: setting('SAYWREN_GOOGLE_ANDROID_CLIENT_ID'),
    },
  },
};

export default ({ config: base }: ConfigContext) => withNotifications({ ...base, ...appConfig });
