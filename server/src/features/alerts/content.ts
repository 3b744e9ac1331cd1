import { alertDataSchema, type AlertContent, type AlertData, type AlertTopic } from '@lca/contract/alerts';

/** Stands for the sender's handle in a stored title. Handles are joined on read, never copied. */
export const SENDER_PLACEHOLDER = '{sender}';

const HOUR_SEC = 3600;

interface AlertPolicy {
  /** The setting that turns the alert off. Null when it cannot be turned off. */
  topic: AlertTopic | null;
  /** A push that is still unsent after this time is dropped. Its inbox entry stays. */
  pushTtlSec: number;
}

export const ALERT_POLICIES: Record<AlertData['type'], AlertPolicy> = {
  breaker_live: { topic: 'breaker_live', pushTtlSec: HOUR_SEC },
  key_listing: { topic: 'key_listing', pushTtlSec: 24 * HOUR_SEC },
  key_lot: { topic: 'key_listing', pushTtlSec: HOUR_SEC },
  outbid: { topic: 'outbid', pushTtlSec: HOUR_SEC },
  order_update: { topic: 'order', pushTtlSec: 24 * HOUR_SEC },
  giveaway_won: { topic: null, pushTtlSec: 24 * HOUR_SEC },
  break_hit: { topic: null, pushTtlSec: 24 * HOUR_SEC },
  trade_update: { topic: null, pushTtlSec: 24 * HOUR_SEC },
  payment_declined: { topic: null, pushTtlSec: 24 * HOUR_SEC },
};

interface StoredAlert {
  title: string;
  body: string;
  data: unknown;
  senderHandle: string | null;
}

export function toAlertContent({ title, body, data: storedData, senderHandle }: StoredAlert): AlertContent {
  const data = alertDataSchema.parse(storedData);
  if (senderHandle === null) return { title, body, data };
  return {
    title: title.replace(SENDER_PLACEHOLDER, senderHandle),
    body,
    data: data.type === 'breaker_live' ? { ...data, hostHandle: senderHandle } : data,
  };
}
