import type { PushMessage } from '../changes/Change';

export interface Push extends PushMessage {
  id: string;
  createdAt: string;
}

/**
 * How a message reaches a user. The server sends; the app registers and receives. Both halves here
 * work by polling, and a push vendor would replace the two.
 */
export interface PushGateway {
  /** Tells the server where this device is reached. */
  register(): Promise<void>;
  send(userId: string, title: string, body: string, data: PushMessage['data']): Promise<void>;
  /** Calls back as messages arrive, never twice for one. Returns how to stop. */
  onReceive(handler: (message: Push) => unknown): () => void;
}

/** The most messages that one poll brings, and that a device keeps. */
export const INBOX_LIMIT = 200;
