import type { NotificationRequest } from 'expo-notifications';

/**
 * Returns the custom keys of a local notification, an FCM message or an APNs payload. expo-notifications puts those of
 * the first two in `content.data`. For APNs it copies only the payload's `body` key there; the rest is in the trigger.
 */
export function extractNotificationData({ content, trigger }: NotificationRequest): Record<string, unknown> {
  const apnsPayload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return { ...apnsPayload, ...content.data };
}
