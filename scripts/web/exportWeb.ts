import { runExpo } from '../expo';
import { addServiceWorker } from './addServiceWorker';

/** Exports an Expo project as a web app that talks to whichever server serves it. */
export async function exportWeb(
  project: string,
  webRoot: string,
  environment: Record<string, string>
): Promise<void> {
  const args = ['export', '--platform', 'web', '--output-dir', webRoot, project];
  await runExpo(args, { ...environment, SAYWREN_SERVER_URL: '' });
  await addServiceWorker(webRoot);
}

/** Tree shaking cannot be cached, so only the shipped app pays for it. */
export function exportShippedWeb(webRoot: string): Promise<void> {
  return exportWeb('.', webRoot, {
    EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
    EXPO_UNSTABLE_TREE_SHAKING: '1',
  });
}
