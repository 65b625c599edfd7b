import { inCall, pickUp, server, wrenWillSay } from './calling';

test('hands-free, Wren greets, listens, answers and listens again', async () => {
  const phone = await inCall();
  expect(phone.phase().status).toBe('listening');
  await phone.sayTurn('yo soy cansado');
  await phone.hearWrenOut();

  expect(phone.phase().status).toBe('listening');
  expect(await phone.savedTurns()).toEqual(['yo soy cansado']);
  expect(phone.state().exchanges[0].saved[0].corrections).toHaveLength(1);
  expect(await phone.secondsChargedIn(2000)).toBe(2);
});

test('"Ich möchte", 3 s of thought and "einen Tee" are one turn', async () => {
  const phone = await inCall({ lang: 'de' });
  phone.recogniser.hear('Ich möchte');
  phone.recogniser.closePhrase();
  await phone.pass(3000);
  expect(phone.phase().status).toBe('listening');

  await phone.sayTurn('einen Tee');
  expect(await phone.savedTurns()).toEqual(['Ich möchte einen Tee']);
});

test('they are one turn also where Wren had begun to answer the first half', async () => {
  const phone = await inCall({ lang: 'de' });
  wrenWillSay('Was möchtest du denn?');
  phone.recogniser.hear('Ich möchte');
  phone.call.endTurn();
  await phone.wrenSpeaks();
  expect(await phone.savedTurns()).toEqual(['Ich möchte']);
  await phone.pass(3000);

  await phone.sayTurn('einen Tee');
  expect(await phone.savedTurns()).toEqual(['Ich möchte einen Tee']);
});

test('a learner who talks over a long answer silences it and begins a new turn', async () => {
  const phone = await inCall();
  wrenWillSay('Qué bien, los perros son unos animales muy simpáticos. ¿Cómo se llama tu perro?');
  await phone.sayTurn('tengo un perro');
  await phone.wrenSpeaks();
  await phone.pass(5000);
  expect(phone.callAudio.run(500).some(Boolean)).toBe(true);

  phone.recogniser.hear('espera momento');
  expect(phone.callAudio.run(500).some(Boolean)).toBe(false);
  await phone.pass(1250);
  expect(await phone.savedTurns()).toEqual(['tengo un perro', 'espera momento']);
});

test('Wren, heard from the loudspeaker, is not taken for the learner', async () => {
  const phone = await inCall();
  wrenWillSay('¡Muy bien! ¿Qué comes por la mañana?');
  await phone.sayTurn('tengo hambre');
  await phone.wrenSpeaks();
  for (const word of ['muy', 'bien', 'que', 'comes', 'por', 'la']) phone.recogniser.hear(word);
  expect(phone.phase().status).toBe('speaking');

  await phone.hearWrenOut();
  phone.recogniser.hear('mañana');
  await phone.pass(2000);
  await phone.sayTurn('pan por la mañana');
  expect(await phone.savedTurns()).toEqual(['tengo hambre', 'pan por la mañana']);
});

test('a recogniser that ends by itself every 6 s loses and doubles no word', async () => {
  const phone = await inCall();
  const words = 'ayer fui al mercado y compré muy muy poca fruta para toda la semana'.split(' ');
  for (const [index, word] of words.entries()) {
    phone.recogniser.hear(word);
    if (index === 5) phone.recogniser.closePhrase();
    if (index % 6 === 5) phone.recogniser.end();
    await phone.pass(1000);
  }
  await phone.pass(250);
  expect(await phone.savedTurns()).toEqual([words.join(' ')]);
});

test('a held microphone is on, and charged, only while it is held', async () => {
  const phone = await inCall({ mode: 'hold' });
  expect(phone.recogniser.isListening()).toBe(false);
  expect(await phone.secondsChargedIn(3000)).toBe(0);

  phone.call.listen();
  phone.recogniser.hear('tengo un gato');
  expect(await phone.secondsChargedIn(6000)).toBe(6);
  phone.recogniser.hear('negro');
  phone.call.release();
  await phone.hearWrenOut();

  expect(await phone.savedTurns()).toEqual(['tengo un gato negro']);
  expect(phone.phase().status).toBe('awaitingHold');
  expect(phone.recogniser.isListening()).toBe(false);
});

test('the mode can change in mid-call', async () => {
  const phone = await inCall();
  phone.call.setMode('hold');
  expect(phone.recogniser.isListening()).toBe(false);
  phone.call.setMode('toggle');
  await phone.sayTurn('tengo un gato');
  expect(await phone.savedTurns()).toEqual(['tengo un gato']);
});

test('a turn that comes before it is paid for is answered once it is', async () => {
  const phone = await pickUp();
  phone.call.connect();
  await phone.wrenSpeaks();
  phone.call.listen();
  phone.recogniser.hear('buenas tardes señora');
  phone.call.endTurn();
  await phone.pass(2500);

  expect(await phone.savedTurns()).toEqual(['buenas tardes señora']);
});

test('a monologue is sent before it passes the limit of a turn', async () => {
  const phone = await inCall();
  const model = server.tutor.hold();
  for (let count = 0; count < 160; count += 1) phone.recogniser.hear('perro');
  await phone.pass(1250);
  model.release();

  const turns = await phone.savedTurns();
  expect(turns.map((text) => text.split(' ').length)).toEqual([151, 9]);
});

test('hints pause the call, and what is said after them is a new turn', async () => {
  const phone = await inCall();
  await phone.sayTurn('tengo un gato');
  await phone.wrenSpeaks();
  await phone.savedTurns();
  phone.call.openHints();
  expect(phone.recogniser.isListening()).toBe(false);
  expect(await phone.secondsChargedIn(3000)).toBe(0);

  phone.call.closeHints();
  await phone.reaches('listening');
  await phone.sayTurn('se llama Tom');
  expect(await phone.savedTurns()).toEqual(['tengo un gato', 'se llama Tom']);
});

test('words that are said just before hanging up reach the transcript', async () => {
  const phone = await inCall();
  phone.recogniser.hear('hasta mañana');
  phone.call.hangUp();
  expect(phone.recogniser.isListening()).toBe(false);
  await phone.reaches('ended');

  expect(phone.state().hasSavedTurn).toBe(true);
  expect(await phone.savedTurns()).toEqual(['hasta mañana']);
});
