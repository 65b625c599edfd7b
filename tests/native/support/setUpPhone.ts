import 'react-native-gesture-handler/jestSetup';
import './notificationTray';

// Node has these and Hermes does not, so code that leans on one must fail here too.
for (const name of [
  'PluralRules',
  'Segmenter',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
]) {
  delete Intl[name];
}
delete Array.prototype.toSorted;

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: {
      version: '1.0.0',
      scheme: 'saywren',
      extra: { serverUrl: 'http://saywren.test', googleClientIds: {} },
    },
  },
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireNativeModule = (name) =>
    name === 'OngoingCall' ? {} : expo.requireNativeModule(name);
  return { ...expo, requireNativeModule };
});
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-audio-api', () => jest.requireActual('react-native-audio-api/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// A list draws no rows until it has a size, and the setup file of flash-list 2.0.2 is broken.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});
