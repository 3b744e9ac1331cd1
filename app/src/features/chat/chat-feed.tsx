import type { ChatMessage } from '@lca/contract/chat';
import { LegendList } from '@legendapp/list/react-native';
import Pin from 'lucide-react-native/icons/pin';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Avatar } from '../../ui/photo';
import { Text } from '../../ui/text';
import { colors, RADIUS, TOUCH_TARGET, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { MessageSheet } from './message-sheet';
import { useChatMessages } from './use-chat-messages';

const MessageRow = memo(function MessageRow({
  message,
  maxLineCount,
  onSelect,
}: {
  message: ChatMessage;
  maxLineCount: number;
  onSelect: (message: ChatMessage) => void;
}): ReactNode {
  const { handle, text } = message;
  return (
    <Touchable aria-label={`${handle}: ${text}`} onPress={() => onSelect(message)} style={styles.message}>
      <Avatar handle={handle} size={22} />
      <Text grow numberOfLines={maxLineCount}>
        <Text variant="label">{handle}</Text> {text}
      </Text>
    </Touchable>
  );
});

const getMessageId = (message: ChatMessage): string => message.id;

export function ChatFeed({
  showId,
  pinnedMessage,
}: {
  showId: string;
  pinnedMessage: string | null;
}): ReactNode {
  const messages = useChatMessages(showId);
  const [selectedMessage, setSelectedMessage] = useState<ChatMessage | null>(null);
  // A phone's feed is three rows high. A tap shows the whole message.
  const maxLineCount = useIsWide() ? 8 : 3;
  const renderMessage = useCallback(
    ({ item }: { item: ChatMessage }) => (
      <MessageRow message={item} maxLineCount={maxLineCount} onSelect={setSelectedMessage} />
    ),
    [maxLineCount],
  );
  return (
    <Column grow gap={4} role="region" aria-label="Chat">
      <LegendList
        data={messages}
        keyExtractor={getMessageId}
        renderItem={renderMessage}
        recycleItems
        estimatedItemSize={TOUCH_TARGET}
        // In a busy chat, most rows above the visible ones are replaced before anyone scrolls to them.
        drawDistance={0}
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
      {selectedMessage && (
        <MessageSheet showId={showId} message={selectedMessage} onClose={() => setSelectedMessage(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  message: {
    minHeight: TOUCH_TARGET,
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  pinned: { borderRadius: RADIUS, backgroundColor: colors.panel },
});
