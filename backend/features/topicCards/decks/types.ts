type Topic = string;
type RolePlay = [scene: string, firstRole: string, secondRole: string];
type Card = Topic | RolePlay;

/** A deck for each CEFR band. Every language has the same cards in the same order. */
export type Decks = Record<'A' | 'B' | 'C', [Card, ...Card[]]>;
