import { Platform } from 'react-native';

import { devicePorts } from '@/lib/adapters';
import type { Ports } from '@/lib/ports';
import { http } from '@/state/server';

import { createStandInBilling } from '../stand-ins/store/billing';
import { typedSpeechRecogniser } from './typedSpeech';

export const devPorts: Ports = {
  ...devicePorts,
  billing: createStandInBilling(http),
  recogniser: Platform.OS === 'web' ? typedSpeechRecogniser : devicePorts.recogniser,
};
