import { spendSeconds } from '@/backend/features/billing';
import { someUse } from '@/tests/support/credits';

import { inCall, restoreLink, server } from './calling';

async function savedLines(phone) {
  const { messages } = await phone.learner.api.history.get.query({ id: phone.state().session.id });
  return messages.filter(({ role }) => role === 'user');
}

async function expectKeptOnHangingUp(phone, line) {
  phone.call.hangUp();
  await phone.reaches('ended');
  expect(phone.state().hasSavedTurn).toBe(true);
  expect(await savedLines(phone)).toMatchObject([line]);
}

test('a sentence that the end of the credit cuts off is kept', async () => {
  const phone = await inCall();
  const { voiceSeconds } = await phone.learner.api.billing.summary.query();
  await spendSeconds(server.platform, someUse(phone.learner, 'voice'), voiceSeconds - 2);
  phone.recogniser.hear('estoy cansado porque');
  await phone.pass(3000);

  await phone.until(() => phone.state().hasSavedTurn);
  expect(phone.phase()).toEqual({ status: 'ended', reason: 'outOfCredit' });
  expect(await savedLines(phone)).toMatchObject([{ text: 'estoy cansado porque', checked: false }]);
});

test('words that were said before a pause are kept on hanging up', async () => {
  const phone = await inCall();
  phone.recogniser.hear('tengo un');
  phone.call.pause('learner');
  await expectKeptOnHangingUp(phone, { text: 'tengo un', checked: false });
});

test('so is a turn that the model failed on', async () => {
  const phone = await inCall();
  server.tutor.script({ status: 500 });
  await phone.sayTurn('tengo un gato');
  await phone.reaches('failed');
  await expectKeptOnHangingUp(phone, { text: 'tengo un gato', checked: false });
});

test('last words that get their turn are not kept a second time', async () => {
  const phone = await inCall();
  phone.recogniser.hear('hasta mañana');
  await expectKeptOnHangingUp(phone, { text: 'hasta mañana', checked: true });
});

test('words of a call that was left with no link are kept once the link is back', async () => {
  const phone = await inCall();
  phone.recogniser.hear('tengo un');
  phone.link.cut();
  await phone.reaches('reconnecting');
  phone.leaveScreen();

  const kept = new Promise((resolve) => phone.realtime.on('voice.kept', resolve));
  await restoreLink(phone);
  await kept;
  expect(await savedLines(phone)).toMatchObject([{ text: 'tengo un' }]);
});
