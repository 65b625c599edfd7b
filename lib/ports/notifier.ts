import type { Cancel } from '@/domain/clock';

export interface LocalNotice {
  /** The screen that a tap opens. A notice replaces an earlier one with the same path. */
  path: string;
  title: string;
  body: string;
  /** The name under which Android's settings list these notices. */
  category: string;
}

/** The device's own notifications, which the running app posts. No push service is involved. */
export interface Notifier {
  isAllowed: () => Promise<boolean>;
  /** A browser only asks in answer to a tap. */
  askPermission: () => Promise<boolean>;
  show: (notice: LocalNotice) => Promise<void>;
  dismiss: (path: string) => Promise<void>;
  dismissAll: () => Promise<void>;
  /** Also hears the tap that started the app. */
  onTap: (listener: (path: string) => void) => Cancel;
}
