import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors, RADIUS, useIsShort } from '../../ui/theme';

/** A message over the upper part of the video, between the giveaway and break cards and the chat. */
export function VideoNotice({ message, children }: { message?: string; children?: ReactNode }): ReactNode {
  return (
    <Column role="status" gap={12} align="center" style={[styles.notice, useIsShort() && styles.shortNotice]}>
      {message ? (
        <Text variant="label" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', top: '26%', left: 24, right: 24 },
  shortNotice: { top: '21%', flexDirection: 'row', justifyContent: 'center' },
  message: {
    flexShrink: 1,
    maxWidth: 360,
    padding: 12,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
});
