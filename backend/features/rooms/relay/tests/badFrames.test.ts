import { AUDIO_PAYLOAD_BYTES, writeAudioFrame } from '@/schemas/audioFrame';
import { CloseCode, FrameChannel } from '@/schemas/socket';
import { addPeer, gather, hears, setMuted } from '@/tests/support/rooms';
import { serverForFile } from '@/tests/support/serverForFile';

const server = serverForFile();

async function roomOfThree() {
  const peers = await Promise.all([1, 2, 3].map(() => addPeer(server)));
  const roomId = await gather(...peers);
  for (const peer of peers) await setMuted(peer, roomId, false);
  return peers;
}

test.each([0, 20, 149, 20_000])(
  'a frame of %d bytes is refused, and the call goes on',
  async (size) => {
    const [ana, ben] = await roomOfThree();
    ana.socket.raw.send(Buffer.alloc(1 + size, FrameChannel.roomAudio));

    expect(await ana.socket.next('refused')).toMatchObject({
      reason: 'server:refusals.invalidInput',
    });
    await ben.socket.roundTrip();
    expect(ben.socket.frames).toEqual([]);
    expect(await hears(ben, ana)).toBe(true);
  }
);

test('frames that come far too often are refused, then their sender is dropped', async () => {
  const [ana, ben, cleo] = await roomOfThree();
  const frame = writeAudioFrame({
    slot: 0,
    isPreRoll: false,
    payload: new Uint8Array(AUDIO_PAYLOAD_BYTES),
  });
  for (let sent = 0; sent < 5000; sent++)
    ana.socket.raw.send(Buffer.of(FrameChannel.roomAudio, ...frame));

  expect(await ana.socket.next('refused')).toMatchObject({ reason: 'server:refusals.tooFrequent' });
  expect(await ana.socket.closed).toBe(CloseCode.flooding);
  await ben.socket.roundTrip();
  expect(ben.socket.frames.splice(0).length).toBeLessThan(1000);
  expect(await hears(ben, cleo)).toBe(true);
});
