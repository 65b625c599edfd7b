import { parse } from 'partial-json';

const THOUGHT = /<think(?:ing)?>.*?(?:<\/think(?:ing)?>|$)/gis;
// Some chat templates open the thought themselves, so that only its end is in the output.
const THOUGHT_OPENED_BY_TEMPLATE = /^.*<\/think(?:ing)?>/is;
const NOTHING_PARTIAL = 0;

export function withoutThoughts(output: string): string {
  return output.replace(THOUGHT, '').replace(THOUGHT_OPENED_BY_TEMPLATE, '');
}

/** The first object in a model's output, whatever is wrapped around it; null unless it is whole. */
export function findJsonObject(output: string): unknown {
  const text = withoutThoughts(output);
  const start = text.search(/\{\s*"/);
  if (start === -1) return null;
  try {
    return parse(text.slice(start), NOTHING_PARTIAL);
  } catch {
    return null;
  }
}
