import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/text';
import { colors, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface LotActionButtonProps {
  label: string;
  detail?: string;
  /** Only a gold button can be pressed. */
  color: 'gold' | 'green' | 'raised';
  onPress: () => void;
}

/** The main button below the lot. Its height is fixed, so it never moves when its text changes. */
export function LotActionButton({ label, detail, color, onPress }: LotActionButtonProps): ReactNode {
  const textProps = {
    color: color === 'raised' ? 'muted' : 'page',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.3,
    isNumeric: true,
  } as const;
  return (
    <Touchable
      onPress={onPress}
      disabled={color !== 'gold'}
      style={[styles.button, { backgroundColor: colors[color] }]}
    >
      <Text variant={color === 'raised' ? 'label' : 'heading'} {...textProps}>
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" adjustsFontSizeToFit minimumFontScale={0.8} {...textProps}>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    height: 56,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
});
