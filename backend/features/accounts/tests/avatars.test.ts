import sharp from 'sharp';

import { AVATAR_MAX_BYTES } from '@/schemas/accounts';
import { serverForFile } from '@/tests/support/serverForFile';

const server = serverForFile();

const filled = (width, height, background) => ({
  create: { width, height, channels: 3, background },
});
const smallPicture = () =>
  sharp(filled(40, 40, 'green'))
    .png()
    .toBuffer();

async function upload({ headers }, body) {
  const response = await fetch(`${server.url}/avatar`, { method: 'PUT', headers, body });
  return { status: response.status, body: await response.json() };
}

test('a 12-megapixel photo comes back small, upright and without its location', async () => {
  // Stored on its side, as phones do: the red left half is the top.
  const photo = await sharp(filled(4000, 3000, 'blue'))
    .composite([{ input: filled(2000, 3000, 'red'), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();

  const { body } = await upload(await server.addLearner(), photo);
  const avatar = sharp(Buffer.from(await (await fetch(server.url + body.avatarUrl)).arrayBuffer()));

  const { width, height, exif } = await avatar.metadata();
  expect([width, height, exif]).toEqual([256, 256, undefined]);
  const [red, , blue] = await avatar
    .extract({ left: 250, top: 5, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red).toBeGreaterThan(blue + 200);
});

test.each([
  ['text', 'not a picture', 400],
  ['nothing', '', 400],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 400],
  ['too much', Buffer.alloc(AVATAR_MAX_BYTES + 1), 413],
])('a file that holds %s is refused, and the old avatar stays', async (_name, file, status) => {
  const learner = await server.addLearner();
  const { avatarUrl } = (await upload(learner, await smallPicture())).body;

  expect((await upload(learner, file)).status).toBe(status);
  expect(await learner.api.profile.get.query()).toMatchObject({ avatarUrl });
  expect((await fetch(server.url + avatarUrl)).status).toBe(200);
});

test('a replaced or removed picture is gone', async () => {
  const learner = await server.addLearner();
  const first = await upload(learner, await smallPicture());
  const second = await upload(learner, await smallPicture());
  expect((await fetch(server.url + first.body.avatarUrl)).status).toBe(404);

  expect(await learner.api.profile.removeAvatar.mutate()).toMatchObject({ avatarUrl: null });
  expect((await fetch(server.url + second.body.avatarUrl)).status).toBe(404);
});
