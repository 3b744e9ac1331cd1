import type { VipProductId } from '@lca/contract/vip';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { StorePlan } from '../../device/apple/types';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PLAN_LABELS } from './plans';

interface PlanPickerProps {
  plans: StorePlan[];
  value: VipProductId;
  onChange: (productId: VipProductId) => void;
}

export function PlanPicker({ plans, value, onChange }: PlanPickerProps): ReactNode {
  const yearly = plans.find((plan) => plan.productId === 'vip_yearly');
  const monthly = plans.find((plan) => plan.productId === 'vip_monthly');
  const savingPercent =
    yearly?.price && monthly?.price ? Math.floor(100 * (1 - yearly.price / (12 * monthly.price))) : 0;

  function renderPlan({ productId, displayPrice }: StorePlan, badge?: ReactNode): ReactNode {
    const isSelected = productId === value;
    const Icon = isSelected ? CircleCheck : Circle;
    const { name, period } = PLAN_LABELS[productId];
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(productId)}
        style={[styles.plan, isSelected && styles.selected]}
      >
        <Icon size={22} color={isSelected ? colors.gold : colors.muted} />
        <Row grow wrap gap={8}>
          <Text variant="label">{name}</Text>
          {badge}
        </Row>
        <Text variant="label" isNumeric>
          {displayPrice}
          <Text variant="caption" color="muted">{` / ${period}`}</Text>
        </Text>
      </Touchable>
    );
  }

  const savingBadge = savingPercent > 0 && (
    <Badge label={`Save ${savingPercent}%`} color="page" background="green" />
  );
  return (
    <Column gap={8} role="radiogroup" aria-label="Plan">
      {yearly && renderPlan(yearly, savingBadge)}
      {monthly && renderPlan(monthly)}
    </Column>
  );
}

const styles = StyleSheet.create({
  plan: {
    minHeight: 56,
    padding: 12,
    gap: 12,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.gold },
});
