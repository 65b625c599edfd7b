import { addPeer, ask, createRoom, join, roomFound, write } from '@/tests/support/rooms';

import { glance } from './tourist';

const SPANISH_A2 = { learning: [{ lang: 'es', level: 'A2' }] };

async function openGroupRoom(server) {
  const host = await addPeer(server, { ...SPANISH_A2, displayName: 'Maximiliane Schwarzenberg' });
  const guest = await addPeer(server, { ...SPANISH_A2, displayName: 'अनन्या' });
  const roomId = await createRoom(host, { lang: 'es', topic: 'Viajar en tren por Europa' });
  for (const member of [host, guest]) await join(member, roomId);
  return { host, roomId };
}

export const PEOPLE_VISITS = {
  async '/rooms'({ server, open, see, look }) {
    const { host } = await openGroupRoom(server);
    await open('/rooms');
    await see('rooms:list.hostedBy', { name: host.profile.displayName });
    await look();
  },

  '/rooms/new': glance('rooms:create.hostNote'),

  async '/rooms/[id]'({ server, open, see, press, look, lookInto }) {
    const { host, roomId } = await openGroupRoom(server);
    await open(`/rooms/${roomId}`);
    await see('rooms:controls.unmute');
    await write(host, roomId, 'Me gusta los trenes de noche.');
    await lookInto('review:fixes.suggest');
    await look();
    await lookInto('common:back');
    await press('rooms:controls.leave');
  },

  async '/match'({ server, open, see, press, look, lookInto }) {
    await open('/match');
    await look();
    await press('matching:wishes.match');
    await see('matching:waiting.nobody');
    await look();

    const partner = await addPeer(server, { ...SPANISH_A2, interests: ['travel', 'food'] });
    await ask(partner, { lang: 'es' });
    await join(partner, await roomFound(partner));
    await see('rooms:controls.safety');
    await look();
    await lookInto('rooms:controls.safety', {}, async () => {
      await press('safety:report.action');
      await look();
    });
    await press('rooms:controls.leave');
    await see('rooms:endings.left.title');
    await look();
  },

  async '/recent-people'({ page, open, press, look }) {
    await open('/recent-people');
    await look();
    await page.getByRole('button', { name: 'Maximiliane' }).click();
    await press('safety:block.action');
    await look();
  },

  async '/friends'({ server, learner, open, see, look }) {
    const stranger = await server.addLearner({ displayName: 'Kenji' });
    await stranger.api.friends.request.mutate({ userId: learner.id });
    await open('/friends');
    await see('friends:requests.wants');
    await look();
  },

  async '/friends/[id]'({ learner, friend, open, see, press, look, lookInto }) {
    await open(`/friends/${friend.id}`);
    await see('friends:chat.states.read');
    await look();
    await lookInto('friends:invitation.action');
    await lookInto('safety:actionsFor', { name: friend.profile.displayName });

    await friend.api.invitations.send.mutate({ userId: learner.id, lang: 'es', mode: 'voice' });
    await see('friends:invitation.notNow');
    await look();
    await press('friends:invitation.notNow');
  },
};
