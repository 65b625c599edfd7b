import { refusal } from '@/tests/support/client';
import { PROFILE_FORM } from '@/tests/support/server';
import { serverForFile } from '@/tests/support/serverForFile';

const server = serverForFile();

const SPANISH = { lang: 'es', level: 'A2' };
const GERMAN = { lang: 'de', level: 'B1' };
const save = (learner, changes) => learner.api.profile.save.mutate({ ...PROFILE_FORM, ...changes });

test('onboarding saves a tidy profile, with its first language active', async () => {
  const profile = await save(await server.signIn(), {
    displayName: '  Ana \u0000\n Mari\u0301a ',
    learning: [SPANISH, { lang: 'en', level: 'C1' }],
    interests: ['Travel', ' travel'],
  });

  expect(profile).toMatchObject({
    displayName: 'Ana María',
    interests: ['travel'],
    activeLang: 'es',
    isOnboarded: true,
  });
});

test('a name is counted as people count it', async () => {
  const displayName = '👩‍👩‍👧'.repeat(30);
  expect(await save(await server.signIn(), { displayName })).toMatchObject({ displayName });
});

test.each([
  [{ displayName: 'A' }, 'nameLength'],
  [{ displayName: '👩‍👩‍👧' }, 'nameLength'],
  [{ displayName: '\u200b \u200b' }, 'nameLength'],
  [{ displayName: '张'.repeat(31) }, 'nameLength'],
  [{ spokenLangs: [] }, 'spokenNeeded'],
  [{ learning: [] }, 'learningNeeded'],
  [{ learning: [SPANISH, SPANISH] }, 'learningRepeated'],
  [{ timezone: 'Moon/Tycho' }, 'timezoneNotValid'],
  [{ isAdult: false }, 'adultsOnly'],
])('%j is refused as %s', async (changes, reason) => {
  const saving = save(await server.signIn(), changes);
  await expect(saving).rejects.toMatchObject(refusal(`accounts:refusals.${reason}`));
});

test('the active language is always one that is being learned', async () => {
  const learner = await server.addLearner({ learning: [SPANISH, GERMAN] });
  const switchTo = (activeLang) => learner.api.profile.setPreferences.mutate({ activeLang });

  await switchTo('de');
  await expect(switchTo('ja')).rejects.toMatchObject(refusal('accounts:refusals.notLearning'));
  expect((await save(learner, { learning: [SPANISH, GERMAN] })).activeLang).toBe('de');
  expect((await save(learner, { learning: [SPANISH] })).activeLang).toBe('es');
});

test('other devices hear that the profile changed', async () => {
  const phone = await server.addLearner();
  const tablet = await server.signIn(phone.email);
  const socket = await tablet.connect();

  await phone.api.profile.setPreferences.mutate({ timezone: 'Asia/Tokyo' });

  await socket.next('profile.changed');
  expect((await tablet.api.profile.get.query()).timezone).toBe('Asia/Tokyo');
});
