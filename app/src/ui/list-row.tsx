import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { colors } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A gold line above the title. */
  overline?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** A price or a status at the end of the tappable area. */
  value?: ReactNode;
  /** Controls, outside the tappable area. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  overline,
  icon: Icon,
  leading,
  value,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {Icon ? <Icon size={22} color={colors.muted} /> : leading}
      <Column grow>
        {overline ? (
          <Text variant="caption" color="gold">
            {overline}
          </Text>
        ) : null}
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value}
      {onPress && !value && !trailing && <ChevronRight size={20} color={colors.muted} />}
    </>
  );
  return (
    <Row gap={12} style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <Row style={styles.content}>{content}</Row>
      )}
      {trailing}
    </Row>
  );
}

/** react-native-web reads `activeThumbColor` while a switch is on. */
const THUMB_COLORS = { thumbColor: colors.text, activeThumbColor: colors.text };

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, trailing, ...rowProps }: SwitchRowProps): ReactNode {
  const trackColor = { false: colors.line, true: colors.green };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <>
          <Switch
            aria-label={rowProps.title}
            value={value}
            onValueChange={onChange}
            trackColor={trackColor}
            {...THUMB_COLORS}
          />
          {trailing}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: colors.line },
  content: {
    flex: 1,
    minHeight: 56,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
});
