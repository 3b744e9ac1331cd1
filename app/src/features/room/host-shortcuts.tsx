import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useRuntime } from '../../api/runtime';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const SHORTCUTS = {
  nextLot: { key: 'N', label: 'Next lot' },
  runAgain: { key: 'R', label: 'Run again' },
  quickLot: { key: 'Q', label: 'Quick lot' },
  sold: { key: 'S', label: 'Sold' },
  giveaway: { key: 'G', label: 'Giveaway' },
  break: { key: 'B', label: 'Break' },
  pin: { key: 'P', label: 'Pin' },
};

export function useHostShortcut(name: keyof typeof SHORTCUTS, action: () => void, isEnabled = true): void {
  const { keyboard } = useRuntime().device;
  const isActive = useIsFocused() && isEnabled;
  const runAction = useEffectEvent(action);
  useEffect(
    () => (isActive ? keyboard?.addShortcut(SHORTCUTS[name].key, () => runAction()) : undefined),
    [keyboard, name, isActive],
  );
}

export function ShortcutLegend(): ReactNode {
  if (!useRuntime().device.keyboard) return null;
  return (
    <Row wrap role="group" aria-label="Keyboard shortcuts" gap={8} justify="space-between">
      {Object.values(SHORTCUTS).map(({ key, label }) => (
        <Row key={key} gap={4}>
          <Badge label={key} />
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
