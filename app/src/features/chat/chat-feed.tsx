import type { ChatMessage } from '@lca/contract/chat';
import { LegendList } from '@legendapp/list/react-native';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Avatar } from '../../ui/photo';
import { Text } from '../../ui/text';
import { colors, RADIUS } from '../../ui/theme';
import { useChatMessages } from './use-chat-messages';

function renderMessage({ item: { handle, text } }: { item: ChatMessage }): ReactElement {
  return (
    <Row gap={8} align="flex-start" style={styles.message}>
      <Avatar handle={handle} size={22} />
      <Text grow numberOfLines={8}>
        <Text variant="label">{handle}</Text> {text}
      </Text>
    </Row>
  );
}

export function ChatFeed({
  showId,
  pinnedMessage,
}: {
  showId: string;
  pinnedMessage: string | null;
}): ReactNode {
  const messages = useChatMessages(showId);
  return (
    <Column grow gap={4} role="region" aria-label="Chat">
      <LegendList
        data={messages}
        keyExtractor={(message) => message.id}
        renderItem={renderMessage}
        recycleItems
        estimatedItemSize={30}
        alignItemsAtEnd
        initialScrollAtEnd
        maintainScrollAtEnd
        maintainScrollAtEndThreshold={0.5}
        showsVerticalScrollIndicator={false}
        style={styles.list}
      />
      {pinnedMessage ? (
        <Row gap={8} padding={8} style={styles.pinned}>
          <Pin size={16} color={colors.gold} />
          <Text grow variant="caption" numberOfLines={4}>
            {pinnedMessage}
          </Text>
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  message: { paddingVertical: 4 },
  pinned: { borderRadius: RADIUS, backgroundColor: colors.panel },
});
