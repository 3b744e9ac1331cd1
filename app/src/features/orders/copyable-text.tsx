import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useRuntime } from '../../api/runtime';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

export function CopyableText({ label, text }: { label: string; text: string }): ReactNode {
  const { documents } = useRuntime().device;
  async function copyText(): Promise<void> {
    await documents.copyText(text);
    showToast({ title: `${label} copied` });
  }
  return (
    <Row align="flex-start">
      <Column grow gap={2}>
        <Text variant="captionStrong" color="muted">
          {label}
        </Text>
        <Text selectable>{text}</Text>
      </Column>
      <IconButton
        icon={Copy}
        color="muted"
        label={`Copy ${label.toLowerCase()}`}
        onPress={() => void copyText()}
      />
    </Row>
  );
}
