import { sendMessage } from '@/backend/features/friends';
import { befriend } from '@/tests/support/friends';
import { received } from '@/tests/support/rooms';

import { ALLOWED, event, IGNORED, mutation, MUTED, PRIVATE_TEXT, query } from '../rows';

const NOT_FRIENDS = 'friends:refusals.notFriends';
const NO_REQUEST = 'friends:refusals.noRequest';

const fieldsFor = ({ id }) => ({
  userId: id,
  toId: id,
  clientId: 'one',
  text: 'Hola',
  lang: 'es',
  mode: 'text',
});
const aboutOwner = ({ owner }) => fieldsFor(owner);

async function asOwnersFriend({ server, owner, caller }) {
  await befriend(owner, caller);
  return fieldsFor(owner);
}

/** The owner has a friend, who is not the caller, and who has written. */
async function ownersChat({ server, owner }) {
  const friend = await server.addLearner();
  await befriend(owner, friend);
  await sendMessage(server.platform, friend.profile, { ...fieldsFor(owner), text: PRIVATE_TEXT });
  return fieldsFor(friend);
}

async function ownersInvitation(scene) {
  return scene.owner.api.invitations.send.mutate(await ownersChat(scene));
}

async function callersOwnRequest({ owner, caller }) {
  await caller.api.friends.request.mutate({ userId: owner.id });
  return fieldsFor(owner);
}

export const rows = [
  mutation('friends.request', {
    input: aboutOwner,
    tookEffect: async ({ owner }) => (await owner.api.friends.requests.query({})).items.length > 0,
    stranger: ALLOWED,
    blocked: IGNORED,
    muted: MUTED,
  }),
  mutation('friends.accept', { input: callersOwnRequest, stranger: NO_REQUEST }),
  mutation('friends.decline', { input: aboutOwner, stranger: NO_REQUEST }),
  mutation('friends.remove', {
    input: ownersChat,
    tookEffect: async ({ owner }, friend) =>
      (await owner.api.friends.relation.query(friend)).standing !== 'friends',
    stranger: IGNORED,
  }),
  query('friends.relation', {
    input: aboutOwner,
    tookEffect: (_scene, _input, answer) => !answer.includes('"standing":"none","person":null'),
    stranger: IGNORED,
  }),
  query('friends.list', { input: asOwnersFriend, stranger: ALLOWED }),
  query('friends.requests', { stranger: ALLOWED }),
  query('friends.waiting', { stranger: ALLOWED }),

  query('dm.list', { input: ownersChat, stranger: ALLOWED }),
  event('dm.send', { input: aboutOwner, stranger: NOT_FRIENDS, muted: MUTED }),
  event('dm.send', {
    input: asOwnersFriend,
    stranger: ALLOWED,
    blocked: NOT_FRIENDS,
    muted: MUTED,
  }),
  event('dm.read', {
    input: ownersChat,
    tookEffect: async ({ owner }) => (await received(owner, 'dm.read')).length > 0,
    stranger: IGNORED,
  }),

  mutation('invitations.send', { input: aboutOwner, stranger: NOT_FRIENDS, muted: MUTED }),
  mutation('invitations.accept', {
    input: ownersInvitation,
    stranger: 'friends:refusals.invitationOver',
  }),
  mutation('invitations.dismiss', {
    input: ownersInvitation,
    tookEffect: async ({ owner }) => (await owner.api.invitations.list.query()).length === 0,
    stranger: IGNORED,
  }),
  query('invitations.list', { stranger: ALLOWED }),
];
