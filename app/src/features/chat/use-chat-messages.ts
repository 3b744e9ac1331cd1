import { chatEndpoints, type ChatEvent, type ChatMessage } from '@lca/contract/chat';
import { useMemo, useState } from 'react';
import { useApiQuery } from '../../api/queries';
import { useChannel } from '../../api/use-channel';

const MAX_MESSAGE_COUNT = 100;

/** The latest messages, oldest first: the fetched history plus what the socket has delivered since. */
export function useChatMessages(showId: string): ChatMessage[] {
  const { data: history, refetch } = useApiQuery(chatEndpoints.listMessages, {
    params: { id: showId },
    query: { limit: 50 },
  });
  const [liveMessages, setLiveMessages] = useState<ChatMessage[]>([]);

  useChannel<ChatEvent>(`show:${showId}`, {
    subscribed() {
      setLiveMessages([]);
      void refetch();
    },
    chat: (message) => setLiveMessages((current) => [...current, message].slice(-MAX_MESSAGE_COUNT)),
  });

  return useMemo(() => {
    const messages = [...(history?.items ?? [])].reverse().concat(liveMessages);
    return [...new Map(messages.map((message) => [message.id, message])).values()].slice(-MAX_MESSAGE_COUNT);
  }, [history, liveMessages]);
}
