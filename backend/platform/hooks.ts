import type { Platform } from './platform';

type Handler<Event, Answer> = (platform: Platform, event: Event) => Promise<Answer>;

export interface Listener {
  hook: object;
  handle: Handler<never, unknown>;
}

interface Hook<Event, Answer> {
  /** List the result under `listeners` in the listening feature. */
  listen(handle: Handler<Event, Answer>): Listener;
  /** Calls each listener in turn, inside the caller's transaction, and collects their answers. */
  call(platform: Platform, event: Event): Promise<Answer[]>;
}

/** Lets a feature tell, or ask, the features that are built on it without importing them. */
export function defineHook<Event, Answer = void>(): Hook<Event, Answer> {
  const hook: Hook<Event, Answer> = {
    listen: (handle) => ({ hook, handle }),
    async call(platform, event) {
      const answers: Answer[] = [];
      for (const listener of platform.listeners) {
        if (listener.hook !== hook) continue;
        // Only `listen` above makes listeners of this hook, so this is the type that it was given.
        const handle = listener.handle as Handler<Event, Answer>;
        answers.push(await handle(platform, event));
      }
      return answers;
    },
  };
  return hook;
}
