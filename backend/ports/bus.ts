export type Unsubscribe = () => void;

/** Carries messages to the subscribers on every server, at most once and in each sender's order. */
export interface Bus {
  publish(subject: string, message: Buffer): void;
  /** Resolves once messages from any server will reach `receive`. */
  subscribe(subject: string, receive: (message: Buffer) => void): Promise<Unsubscribe>;
  isConnected(): boolean;
  /** Says when messages for this server's subscribers may have been lost. None is sent again. */
  onGap(listener: () => void): void;
  close(): Promise<void>;
}
