import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

import { openAccountStorage, storedValue, wipeAccountStorage } from '../accountStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

const words = storedValue('words', z.array(z.string()), []);

beforeEach(async () => {
  await openAccountStorage('ana');
  await words.set(['uno']);
});

test('a value survives a restart', async () => {
  await openAccountStorage('ana');
  expect(storedValue('words', z.array(z.string()), []).get()).toEqual(['uno']);
});

test.each(['["un', '{"from":"another version"}'])('%s counts as absent', async (json) => {
  await AsyncStorage.setItem('saywren.account/ana/words', json);
  await openAccountStorage('ana');
  expect(words.get()).toEqual([]);
});

test('nothing is left by a write that comes after the sign-out', async () => {
  await wipeAccountStorage();
  await words.set(['late']);

  expect(words.get()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('the next account finds nothing, even if the sign-out was cut short', async () => {
  await openAccountStorage('ben');

  expect(words.get()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
