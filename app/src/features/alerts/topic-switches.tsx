import { alertEndpoints, alertTopicSchema, type AlertTopic } from '@lca/contract/alerts';
import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { SwitchRow } from '../../ui/list-row';
import { useSettingsMutation } from './use-settings-mutation';

const TOPIC_LABELS: Record<AlertTopic, { title: string; subtitle: string }> = {
  breaker_live: { title: 'Breaker live', subtitle: 'Someone you follow starts a show.' },
  key_listing: { title: 'Key listings', subtitle: 'A new item matches one of your alerts.' },
  outbid: { title: 'Outbid', subtitle: 'Someone beats your bid.' },
  order: { title: 'Order updates', subtitle: 'An order is paid, shipped, delivered or refunded.' },
};

function TopicSwitch({ topic, isEnabled }: { topic: AlertTopic; isEnabled: boolean }): ReactNode {
  const setEnabled = useSettingsMutation(alertEndpoints.setTopicEnabled);
  return (
    <SwitchRow
      {...TOPIC_LABELS[topic]}
      value={setEnabled.isPending ? setEnabled.variables.body.enabled : isEnabled}
      onChange={(enabled) => setEnabled.mutate({ params: { topic }, body: { enabled } })}
    />
  );
}

export function TopicSwitches({ mutedTopics }: { mutedTopics: AlertTopic[] }): ReactNode {
  return (
    <Column>
      {alertTopicSchema.options.map((topic) => (
        <TopicSwitch key={topic} topic={topic} isEnabled={!mutedTopics.includes(topic)} />
      ))}
    </Column>
  );
}
