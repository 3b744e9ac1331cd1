import { chartRangeSchema, isVipRange, type ChartRange } from '@lca/contract/price-guide';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useUser } from '../api/runtime';
import { ChipGroup } from './chips';

const RANGE_LABELS: Record<ChartRange, string> = { '30d': '30D', '90d': '90D', '1y': '1Y', all: 'All' };

interface ChartRangeChipsProps {
  value: ChartRange;
  onChange: (range: ChartRange) => void;
}

/** Without VIP, choosing a range past 90 days opens the paywall instead. */
export function ChartRangeChips({ value, onChange }: ChartRangeChipsProps): ReactNode {
  const navigation = useNavigation();
  const isVip = useUser()?.vip ?? false;
  const isLocked = (range: ChartRange): boolean => isVipRange(range) && !isVip;
  const options = chartRangeSchema.options.map((range) => ({
    value: range,
    label: isLocked(range) ? `${RANGE_LABELS[range]} · VIP` : RANGE_LABELS[range],
  }));
  return (
    <ChipGroup
      wrap
      label="Chart range"
      options={options}
      value={value}
      onChange={(range) => (isLocked(range) ? navigation.navigate('Paywall') : onChange(range))}
    />
  );
}
