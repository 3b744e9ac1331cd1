import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCompactCount } from './format';
import { Text } from './text';
import { colors, type ColorName } from './theme';

export function Badge({
  label,
  color = 'text',
  background = 'raised',
}: {
  label: string;
  color?: ColorName;
  background?: ColorName;
}): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="badge" color={color} isNumeric>
        {label}
      </Text>
    </View>
  );
}

export function LiveBadge({ viewerCount }: { viewerCount: number }): ReactNode {
  return <Badge label={`LIVE · ${formatCompactCount(viewerCount)}`} color="white" background="live" />;
}

const styles = StyleSheet.create({ badge: { paddingHorizontal: 8, paddingVertical: 4, borderRadius: 6 } });
