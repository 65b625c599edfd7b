import { Hono, type Context } from 'hono';
import * as z from 'zod';

import { loginOfRequest } from '@/backend/features/accounts';
import { summariseBilling } from '@/backend/features/billing';
import { readBody } from '@/backend/middleware/body';
import type { HttpEnv } from '@/backend/middleware/requestScope';
import type { Platform } from '@/backend/platform';
import { requireSignedIn } from '@/backend/platform/access';
import { PRODUCT_IDS } from '@/domain/plans';
import type { Profile } from '@/schemas/accounts';
import { redeemSchema } from '@/schemas/billing';

import { controlsSchema, StoreAccount } from './account';
import { issueReceipt } from './receipts';

const orderSchema = z.object({ productId: z.enum(PRODUCT_IDS) });

async function openAccount(platform: Platform, learner: Profile): Promise<StoreAccount> {
  const account = new StoreAccount(platform.clock, learner.timezone);
  account.resume(await summariseBilling(platform, learner.id));
  return account;
}

/** The stand-in store. It lives in the dev server so that plans renew by the server's clock. */
export function createStoreRoutes(): Hono<HttpEnv> {
  const routes = new Hono<HttpEnv>();
  const accounts = new Map<string, Promise<StoreAccount>>();

  async function accountOf(c: Context<HttpEnv, string>): Promise<StoreAccount> {
    const platform = c.get('platform');
    const login = await loginOfRequest(platform, c.req);
    const learner = requireSignedIn(login?.profile);

    const account = accounts.get(learner.id) ?? openAccount(platform, learner);
    accounts.set(learner.id, account);
    return account;
  }

  routes.post('/dev/receipt', async (c) => {
    const { productId } = await readBody(c, orderSchema);
    return c.json({ receipt: issueReceipt(productId, c.get('platform').clock.now()) });
  });

  routes.get('/dev/store/products', async (c) => c.json((await accountOf(c)).products()));
  routes.get('/dev/store/entitlements', async (c) => c.json((await accountOf(c)).entitlements()));
  routes.get('/dev/store/controls', async (c) => c.json((await accountOf(c)).controls));

  routes.post('/dev/store/purchase', async (c) => {
    const account = await accountOf(c);
    const { productId } = await readBody(c, orderSchema);
    return c.json(account.purchase(productId));
  });
  routes.post('/dev/store/finish', async (c) => {
    const account = await accountOf(c);
    const { receipt } = await readBody(c, redeemSchema);
    account.finish(receipt);
    return c.json({});
  });
  routes.post('/dev/store/controls', async (c) => {
    const account = await accountOf(c);
    account.adjust(await readBody(c, controlsSchema.partial()));
    return c.json(account.controls);
  });

  return routes;
}
