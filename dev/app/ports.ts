import { Platform } from 'react-native';

import { devicePorts } from '@/lib/adapters';
import type { Ports } from '@/lib/ports';

import { typedSpeechRecogniser } from './typedSpeech';

export const devPorts: Ports = {
  ...devicePorts,
  recogniser: Platform.OS === 'web' ? typedSpeechRecogniser : devicePorts.recogniser,
};
