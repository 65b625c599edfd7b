import { STARTERS, type ModuleSummary, type Starter } from '@/schemas/lessons';

export type Entry =
  | { kind: 'heading'; id: ModuleSummary['state'] | 'starters' }
  | { kind: 'starter'; id: Starter }
  | { kind: 'module'; id: string; module: ModuleSummary };

/** The Lessons list: what is in progress, the starters not yet built, and what is done. */
export function toEntries(modules: ModuleSummary[]): Entry[] {
  const inState = (state: ModuleSummary['state']) =>
    modules
      .filter((module) => module.state === state)
      .map((module): Entry => ({ kind: 'module', id: module.id, module }));
  const unbuilt = STARTERS.filter((id) => !modules.some(({ starter }) => starter === id));
  const starters = unbuilt.map((id): Entry => ({ kind: 'starter', id }));

  return [
    ...section({ kind: 'heading', id: 'in_progress' }, inState('in_progress')),
    ...section({ kind: 'heading', id: 'starters' }, starters),
    ...section({ kind: 'heading', id: 'completed' }, inState('completed')),
  ];
}

function section(heading: Entry, entries: Entry[]): Entry[] {
  return entries.length > 0 ? [heading, ...entries] : [];
}

export function percentComplete({ currentStep, stepCount }: ModuleSummary): number {
  return Math.round((100 * currentStep) / stepCount);
}
