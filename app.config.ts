import type { ExpoConfig } from 'expo/config';

const APP_ID = 'com.saywren.app';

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

const config: ExpoConfig = {
  name: 'Saywren',
  slug: 'saywren',
  version: '1.0.0',
  // Google sends people back to the app by its id.
  scheme: ['saywren', APP_ID],
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
  extra: {
    serverUrl: serverOrigin(),
    googleClientIds: {
      web: setting('SAYWREN_GOOGLE_WEB_CLIENT_ID'),
      ios: setting('SAYWREN_GOOGLE_IOS_CLIENT_ID'),
      android: setting('SAYWREN_GOOGLE_ANDROID_CLIENT_ID'),
    },
  },
};

export default config;
