import { changeProfile } from '@/backend/features/accounts';

import { glance } from './tourist';

/** The last three leave the sample learner's account. */
export const ACCOUNT_VISITS = {
  '/paywall': glance('billing:paywall.terms'),
  '/subscription': glance('billing:subscription.cancelInStore'),
  '/subscription/usage': glance('billing:usage.kinds.chat'),
  '/subscription/payments': glance('billing:products.instant'),

  async '/settings'({ open, look, lookInto }) {
    await open('/settings');
    await look();
    await lookInto('settings:interfaceLang.title');
    await lookInto('accounts:signOut.action');
  },

  async '/settings/profile'({ open, see, fill, press, look, lookInto }) {
    await open('/settings/profile');
    await fill('accounts:fields.displayName', 'R');
    await press('common:save');
    await see('accounts:refusals.nameLength');
    await look();
    await lookInto('common:back');
  },

  '/settings/languages': glance('settings:languages.learning'),
  '/settings/interests': glance('settings:interests.message'),
  '/settings/community-rules': glance('safety:rules.intro'),
  '/settings/delete-account': glance('settings:deletion.heading'),

  async '/settings/blocked-people'({ server, learner, open, see, look }) {
    await learner.api.safety.block.mutate({ userId: (await server.addLearner()).id });
    await open('/settings/blocked-people');
    await see('safety:unblock.action');
    await look();
  },

  '/+not-found': glance('shell:notFound.title'),

  async '/welcome'({ become, open, see, fill, press, look }) {
    await become(null);
    await open('/welcome');
    await look();
    await fill('accounts:welcome.email', 'ana@example.com');
    await press('accounts:welcome.sendCode');
    await see('accounts:code.title');
    await look();
  },

  async '/onboarding'({ page, server, become, open, see, fill, press, look }) {
    await become(await server.signIn());
    await open('/onboarding');
    await fill('accounts:fields.displayName', 'Ana');
    await page.getByRole('checkbox', { name: 'English' }).click();
    await look();
    await press('common:continue');
    await see('accounts:onboarding.learning.title');
    await page.getByRole('checkbox', { name: 'Español' }).click();
    await look();
    await press('common:continue');
    await see('accounts:onboarding.adult');
    await look();
  },

  async '/suspended'({ server, friend, become, open, see, look }) {
    const suspension = { status: 'suspended', suspensionReason: 'Spam' };
    const profile = await changeProfile(server.platform, friend.id, () => suspension);
    await become({ ...friend, profile });
    await open('/suspended');
    await see('accounts:suspended.title');
    await look();
  },
};
