export interface PushToken {
  userId: string;
  platform: "ios" | "android";
  token: string;
}

export interface PushPayload {
  title: string;
  body: string;
  /** The route that a tap opens. */
  url: string;
}

export interface PushGateway {
  register(token: PushToken): Promise<void>;
  /** Rejects if the push may go through on another try. */
  send(userId: string, payload: PushPayload): Promise<void>;
}
