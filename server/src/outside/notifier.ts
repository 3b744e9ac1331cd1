export interface PushMessage {
  /** The same for every retry of one alert to one device. */
  id: string;
  deviceToken: string;
  platform: 'ios' | 'android' | 'web';
  title: string;
  body: string;
  /** The event's type and fields. Deliver it as the notification's data: the app opens a screen from it. */
  data: { type: string } & Record<string, string>;
}

/** `failed` is retried later. `invalid_token` makes the server drop the device token. */
export type PushResult = 'sent' | 'failed' | 'invalid_token';

/** The operator's push service. */
export interface Notifier {
  /** Resolves to one result per message, in order. A rejection counts as `failed` for all of them. */
  send: (messages: PushMessage[]) => Promise<PushResult[]>;
}
