import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../api/connectivity';
import { Row } from './layout';
import { Text } from './text';
import { colors } from './theme';

export function OfflineBanner(): ReactNode {
  if (useIsOnline()) return null;
  return (
    <Row role="status" gap={8} padding={8} justify="center" style={{ backgroundColor: colors.raised }}>
      <WifiOff size={16} color={colors.gold} />
      <Text variant="captionStrong">Offline</Text>
    </Row>
  );
}
