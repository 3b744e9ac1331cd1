import { LinearGradient } from 'expo-linear-gradient';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../ui/text';
import { colors, RADIUS } from '../../ui/theme';

const TREND_PATH = 'M0 96L12 91 22 94 36 86 46 89 60 78 68 82 80 52 87 60 100 14';

export function VipBanner({ title }: { title: string }): ReactNode {
  return (
    <LinearGradient
      colors={[`${colors.gold}40`, colors.panel]}
      start={{ x: 1, y: 0 }}
      end={{ x: 0, y: 1 }}
      style={styles.banner}
    >
      <Svg
        aria-hidden
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Path d={`${TREND_PATH}V100H0z`} fill={colors.gold} opacity={0.16} />
      </Svg>
      <Crown size={32} color={colors.gold} />
      <Text variant="title" role="heading">
        {title}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 20, gap: 8, borderRadius: RADIUS, overflow: 'hidden' },
});
