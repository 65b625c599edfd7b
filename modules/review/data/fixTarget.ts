import { create } from 'zustand';

import type { LangCode } from '@/domain/languages';
import type { Chat } from '@/schemas/review';

export interface MessageToFix {
  chat: Chat;
  seq: number;
  text: string;
  lang: LangCode | undefined;
}

/** Kept apart from the message's row, which a busy chat scrolls away while the fix is typed. */
export const useFixTarget = create<{ message: MessageToFix | null; isOpen: boolean }>(() => ({
  message: null,
  isOpen: false,
}));

export function startFixing(message: MessageToFix): void {
  useFixTarget.setState({ message, isOpen: true });
}

/** What was typed stays, in case the same message is chosen again. */
export function pauseFixing(): void {
  useFixTarget.setState({ isOpen: false });
}

export function stopFixing(): void {
  useFixTarget.setState({ message: null, isOpen: false });
}
