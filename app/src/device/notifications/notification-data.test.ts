import { alertDataSchema } from '@lca/contract/alerts';
import { expect, test } from 'vitest';
import { extractNotificationData } from './notification-data';

const data = { type: 'key_lot', showId: '0b9f6c1e-7a52-4c1d-9d3e-5f8a2b7c4e10' };
const aps = { alert: { title: 'Title', body: 'Body' } };

// The shapes are those of NotificationRecords.swift and NotificationSerializer.java in expo-notifications.
test.each([
  ['an APNs payload', null, { type: 'push', payload: { aps, ...data } }],
  ['an APNs payload with a `body` key', data, { type: 'push', payload: { aps, body: data } }],
  ['an FCM message received in the foreground', data, { type: 'push', remoteMessage: { data } }],
  [
    'an FCM message received in the background or before a cold start',
    { ...data, 'google.message_id': '0:1', from: '1234' },
    { type: 'push', channelId: null },
  ],
  ['a local notification', data, null],
])('the alert data is extracted from %s', (_source, contentData, trigger) => {
  const extractedData = extractNotificationData({ content: { data: contentData }, trigger });
  expect(alertDataSchema.parse(extractedData)).toEqual(data);
});
