export interface PushMessage {
  /** The same for every retry of one alert to one device. */
  id: string;
  /** An APNs device token on iOS, and an FCM registration token on Android. */
  deviceToken: string;
  platform: 'ios' | 'android' | 'web';
  title: string;
  body: string;
  /**
   * The event's type and fields, from which the app opens a screen. For APNs, put its keys at the top level of the
   * payload, beside `aps`. For FCM, send it as `message.data`. docs/alerts.md shows both payloads.
   */
  data: { type: string } & Record<string, string>;
}

/** `failed` is retried later. `invalid_token` makes the server drop the device token. */
export type PushResult = 'sent' | 'failed' | 'invalid_token';

/** The operator's push service. */
export interface Notifier {
  /** Resolves to one result per message, in order. A rejection counts as `failed` for all of them. */
  send: (messages: PushMessage[]) => Promise<PushResult[]>;
}
