import Constants from 'expo-constants';
import * as z from 'zod';

const buildSettingsSchema = z.object({
  version: z.string(),
  extra: z.object({
    serverUrl: z.string().optional(),
    googleClientIds: z.object({ web: z.string(), ios: z.string(), android: z.string() }).partial(),
  }),
});

const { version, extra } = buildSettingsSchema.parse(Constants.expoConfig);

function ownOrigin(): string {
  if (process.env.EXPO_OS === 'web') return window.location.origin;
  throw new Error('This build has no server address. Set SAYWREN_SERVER_URL and build again.');
}

/** What `app.config.ts` read from the environment when the app was built. */
export const settings = {
  appVersion: version,
  serverUrl: extra.serverUrl ?? ownOrigin(),
  googleClientIds: extra.googleClientIds,
};

export function serverAddress(path: string): string {
  return settings.serverUrl + path;
}
