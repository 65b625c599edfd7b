import { splitIntoTokens, type Ending, type Pace } from './completion';
import type { TutorRequest } from './request';
import { respondTo } from './responders';

/** How one call differs from the usual. */
interface ScriptedCall {
  /** Raw text, its exact tokens, or an object to send as JSON. */
  output?: string | string[] | Record<string, unknown>;
  /** With no `output`, any ending but `stop` comes halfway through the usual answer. */
  ending?: Ending;
  /** Refuses the call with this HTTP status. */
  status?: number;
  pace?: Pace;
}

interface HeldCall {
  /** Settles once the call has reached the stand-in. */
  arrived: Promise<void>;
  release(): void;
}

export interface Script {
  /** Queues what the next calls get, one each. Later calls are answered as usual. */
  script(...calls: ScriptedCall[]): void;
  /** Queues a call that is answered only when it is released. */
  hold(call?: ScriptedCall): HeldCall;
  takeNext: () => Promise<ScriptedCall>;
}

export function createScript(): Script {
  const queue: (() => Promise<ScriptedCall>)[] = [];
  return {
    script(...calls) {
      queue.push(...calls.map((call) => async () => call));
    },
    hold(call = {}) {
      const arrival = createGate();
      const release = createGate();
      queue.push(async () => {
        arrival.open();
        await release.opened;
        return call;
      });
      return { arrived: arrival.opened, release: release.open };
    },
    takeNext: async () => queue.shift()?.() ?? {},
  };
}

export function toTokens({ output, ending = 'stop' }: ScriptedCall, request: TutorRequest) {
  if (Array.isArray(output)) return output;
  if (typeof output === 'string') return splitIntoTokens(output);
  if (output) return splitIntoTokens(JSON.stringify(output));

  const usual = splitIntoTokens(JSON.stringify(respondTo(request)));
  return ending === 'stop' ? usual : usual.slice(0, Math.floor(usual.length / 2));
}

function createGate() {
  let open = () => {};
  const opened = new Promise<void>((resolve) => {
    open = resolve;
  });
  return { opened, open };
}
