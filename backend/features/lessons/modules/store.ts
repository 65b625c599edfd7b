import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/rows';
import type { LangCode } from '@/domain/languages';

import type { WrittenStep } from '../building/rules';
import { lessonModules, lessonSteps } from '../tables';

export type Module = typeof lessonModules.$inferSelect;
export type Step = typeof lessonSteps.$inferSelect;

/** Every lookup names the owner too, so that knowing an id gives nothing away. */
export interface ModuleKey {
  id: string;
  userId: string;
}

function hasKey({ id, userId }: ModuleKey) {
  return and(eq(lessonModules.id, id), eq(lessonModules.userId, userId));
}

export async function insertModule(
  db: Database,
  module: Omit<typeof lessonModules.$inferInsert, 'stepCount'>,
  steps: WrittenStep[]
): Promise<Module> {
  const values = { ...module, stepCount: steps.length };
  const inserted = await db.insert(lessonModules).values(values).returning().then(onlyRow);
  const rows = steps.map((step, position) => ({ ...step, position, moduleId: inserted.id }));
  await db.insert(lessonSteps).values(rows);
  return inserted;
}

export async function findModule(db: Database, key: ModuleKey): Promise<Module | undefined> {
  const [module] = await db.select().from(lessonModules).where(hasKey(key));
  return module;
}

export async function lockModule(db: Database, key: ModuleKey): Promise<Module | undefined> {
  const [module] = await db.select().from(lessonModules).where(hasKey(key)).for('no key update');
  return module;
}

/** Those in progress first, and the most recently played first among them. */
export function findModulesOf(db: Database, userId: string, lang?: LangCode): Promise<Module[]> {
  return db
    .select()
    .from(lessonModules)
    .where(and(eq(lessonModules.userId, userId), lang && eq(lessonModules.lang, lang)))
    .orderBy(lessonModules.state, desc(lessonModules.lastPlayedAt), lessonModules.id);
}

export function updateModule(
  db: Database,
  key: ModuleKey,
  changes: Partial<Module>
): Promise<Module> {
  return db.update(lessonModules).set(changes).where(hasKey(key)).returning().then(onlyRow);
}

export async function removeModule(db: Database, key: ModuleKey): Promise<Module | undefined> {
  const [module] = await db.delete(lessonModules).where(hasKey(key)).returning();
  return module;
}

export async function removeModulesOf(db: Database, userId: string): Promise<void> {
  await db.delete(lessonModules).where(eq(lessonModules.userId, userId));
}

export function findSteps(db: Database, moduleId: string): Promise<Step[]> {
  const inModule = eq(lessonSteps.moduleId, moduleId);
  return db.select().from(lessonSteps).where(inModule).orderBy(lessonSteps.position);
}

/** The learner's steps whose targets they have seen. */
export function findSettledSteps(db: Database, userId: string): Promise<Step[]> {
  const isSettled = lt(lessonSteps.position, lessonModules.settledSteps);
  return db
    .select(getTableColumns(lessonSteps))
    .from(lessonSteps)
    .innerJoin(lessonModules, eq(lessonModules.id, lessonSteps.moduleId))
    .where(and(eq(lessonModules.userId, userId), isSettled))
    .orderBy(lessonSteps.position);
}
