import {
  inTransaction,
  notFound,
  spendAllowance,
  type Platform,
  type RateLimit,
} from '@/backend/platform';
import { HOUR_MS } from '@/domain/durations';

import { findProfile } from '../../accounts';
import { blockAdded, blockLifted, type Block } from '../hooks';
import { requireSomeoneElse } from '../standing';
import { deleteBlock, insertBlock } from './store';

const BLOCKS: RateLimit = { name: 'blocks', max: 100, perMs: HOUR_MS };

export async function blockPerson(platform: Platform, block: Block): Promise<void> {
  requireSomeoneElse(block.blockerId, block.blockedId);
  await spendAllowance(platform, BLOCKS, block.blockerId);
  if (!(await findProfile(platform.db, block.blockedId))) throw notFound();

  await inTransaction(platform, async (tx) => {
    await insertBlock(tx.db, block, tx.clock.now());
    await blockAdded.call(tx, block);
  });
}

export function unblockPerson(platform: Platform, block: Block): Promise<void> {
  return inTransaction(platform, async (tx) => {
    if (await deleteBlock(tx.db, block)) await blockLifted.call(tx, block);
  });
}
