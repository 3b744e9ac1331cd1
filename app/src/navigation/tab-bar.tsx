import CirclePlus from 'lucide-react-native/icons/circle-plus';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../ui/text';
import { colors, RADIUS, useIsWide } from '../ui/theme';
import { Touchable } from '../ui/touchable';

const TAB_ICONS = { Home: House, Marketplace: Store, Sell: CirclePlus, Collection: Layers, Profile: User };
type TabName = keyof typeof TAB_ICONS;

interface TabBarProps {
  /** Absent beside a screen that is above the tabs. */
  selectedName?: string;
  onSelect: (name: TabName) => void;
}

/** A bottom bar on a phone, and a side bar on a wide screen. */
export function TabBar({ selectedName, onSelect }: TabBarProps): ReactNode {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const tabs = Object.entries(TAB_ICONS).map(([name, Icon]) => {
    const isSelected = name === selectedName;
    const color = isSelected ? 'gold' : 'muted';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        onPress={() => onSelect(name as TabName)}
        style={isWide ? [styles.sideTab, isSelected && styles.selectedSideTab] : styles.bottomTab}
      >
        <Icon size={22} color={colors[color]} />
        <Text
          variant={isWide ? 'label' : 'caption'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={!isWide && styles.bottomLabel}
        >
          {name}
        </Text>
      </Touchable>
    );
  });

  if (!isWide)
    return (
      <View role="tablist" style={[styles.bottomBar, { paddingBottom: insets.bottom }]}>
        {tabs}
      </View>
    );
  return (
    <View style={[styles.sideBar, { paddingTop: insets.top }]}>
      <Text variant="heading" style={styles.brand}>
        Live Card Auction
      </Text>
      <View role="tablist">{tabs}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bottomBar: { flexDirection: 'row', backgroundColor: colors.panel },
  bottomTab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center' },
  bottomLabel: { fontSize: 11 },
  sideBar: { width: 224, paddingHorizontal: 12, backgroundColor: colors.panel },
  brand: { paddingHorizontal: 12, paddingVertical: 20 },
  sideTab: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: RADIUS,
  },
  selectedSideTab: { backgroundColor: colors.raised },
});
