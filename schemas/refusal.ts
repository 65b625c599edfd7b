import type english from '@/locales/en';

type Catalogue = typeof english;

/** `billing:refusals.noCredit`: both a stable code for programs and the key of its text. */
export type RefusalReason = {
  [Namespace in keyof Catalogue]: Catalogue[Namespace] extends { refusals: infer Texts }
    ? `${Namespace}:refusals.${keyof Texts & string}`
    : never;
}[keyof Catalogue];

export type RefusalValues = Record<string, string | number>;

/** How the server says no, over HTTP, tRPC and the socket alike. */
export interface RefusalBody {
  reason: RefusalReason;
  /** Fills the placeholders in the reason's text. */
  values: RefusalValues;
  /** The reason's text in English. */
  message: string;
}
