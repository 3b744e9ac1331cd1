import type { ReactNode } from 'react';
import { useRuntime } from '../../api/runtime';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '../../api/use-notification-permission';
import { Button } from '../../ui/button';
import { Column, Panel, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const MESSAGES = {
  undetermined: "Turn them on so you don't miss a show or lose a bid.",
  denied: "Allow them in your settings so you don't miss a show or lose a bid.",
};

export function PermissionNotice(): ReactNode {
  const { openSettings } = useRuntime().device;
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  if (permission !== 'undetermined' && permission !== 'denied') return null;

  return (
    <Panel>
      <Row gap={12}>
        <Column grow>
          <Text variant="label">Notifications are off</Text>
          <Text variant="caption" color="muted">
            {MESSAGES[permission]}
          </Text>
        </Column>
        {permission === 'undetermined' && (
          <Button isCompact variant="light" label="Turn on" onPress={requestPermission} />
        )}
        {permission === 'denied' && openSettings && (
          <Button isCompact variant="light" label="Open Settings" onPress={openSettings} />
        )}
      </Row>
    </Panel>
  );
}
