import type { LegalLinks } from '@lca/contract/vip';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

function LegalLink({ label, url }: { label: string; url: string }): ReactNode {
  return (
    <Touchable role="link" onPress={() => void Linking.openURL(url)} style={styles.link}>
      <Text variant="caption" color="muted" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function LegalLinksRow({ termsUrl, privacyUrl }: LegalLinks): ReactNode {
  return (
    <Row wrap gap={24} justify="center">
      <LegalLink label="Terms of Use" url={termsUrl} />
      <LegalLink label="Privacy Policy" url={privacyUrl} />
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
