import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from './text';
import { colors, hashToHue } from './theme';

function getInitials(name: string): string {
  return (name.match(/(?:^|\s)\p{L}/gu) ?? [])
    .slice(0, 2)
    .map((match) => match.trim().toUpperCase())
    .join('');
}

/** Generated art for an item without a photo. It fills its parent's height. A small one shows only initials. */
export function CardArt({ name, isSmall }: { name: string; isSmall?: boolean }): ReactNode {
  const hue = hashToHue(name);
  return (
    <View aria-hidden style={[styles.slab, isSmall && styles.smallSlab]}>
      <LinearGradient
        colors={[`hsl(${hue}, 72%, 58%)`, `hsl(${(hue + 48) % 360}, 70%, 24%)`]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.face}
      >
        <Svg viewBox="0 0 100 140" width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Circle cx={50} cy={42} r={17} opacity={0.34} />
          <Path d="M15 120c0-72 70-72 70 0z" opacity={0.34} />
          <Path d="M0 118L100 34v26L0 144z" fill={colors.white} opacity={0.14} />
        </Svg>
        <Text
          variant="badge"
          color="page"
          align="center"
          numberOfLines={2}
          allowFontScaling={false}
          style={isSmall ? styles.initials : styles.nameplate}
        >
          {isSmall ? getInitials(name) : name}
        </Text>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  slab: {
    height: '100%',
    maxWidth: '100%',
    aspectRatio: 5 / 7,
    alignSelf: 'center',
    padding: 6,
    borderRadius: 10,
    backgroundColor: colors.text,
  },
  smallSlab: { padding: 2, borderRadius: 4 },
  face: { flex: 1, borderRadius: 4, overflow: 'hidden', justifyContent: 'flex-end' },
  // A border, because a browser would draw the truncated third line inside padding.
  nameplate: {
    margin: 6,
    borderWidth: 4,
    borderColor: colors.text,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.text,
  },
  initials: { backgroundColor: colors.text },
});
