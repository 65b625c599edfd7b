import { readdirSync } from 'node:fs';

import { destinationOf, redirectSystemPath } from '../logic/links';

test.each([
  ['saywren://history/12?tab=cards', '/history/12?tab=cards'],
  ['SAYWREN:///settings', '/settings'],
  ['https://saywren.example:8443/rooms/7', '/rooms/7'],
  ['https://saywren.example//other.example/page', '/other.example/page'],
  ['https://saywren.example/?from=mail', null],
  ['https://saywren.example/welcome', null],
  ['com.saywren.app:/oauthredirect?code=1', null],
  [null, null],
])('%s leads to %s', (url, destination) => {
  expect(destinationOf(url)).toBe(destination);
});

test('the return from Google opens no screen, and other links do', () => {
  expect(redirectSystemPath({ path: 'com.saywren.app:/oauthredirect?code=1' })).toBeNull();
  expect(redirectSystemPath({ path: 'saywren://history' })).toBe('saywren://history');
});

test('no route lies outside the guards', () => {
  expect(readdirSync('app').sort()).toEqual([
    '(app)',
    '(signed-out)',
    '+native-intent.ts',
    '+not-found.tsx',
    '_layout.tsx',
    'onboarding.tsx',
    'suspended.tsx',
  ]);
});
