import { alertEndpoints, type AlertRule } from '@lca/contract/alerts';
import { CATEGORY_LABELS } from '@lca/contract/categories';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { SwitchRow } from '../../ui/list-row';
import { useSettingsMutation } from './use-settings-mutation';

function describeRuleScope({ isOverLimit, cardId, category }: AlertRule): string {
  if (isOverLimit) return 'Paused. Turn off another alert, or renew VIP.';
  if (cardId) return 'In listings and upcoming shows';
  return category ? `In ${CATEGORY_LABELS[category]}` : 'In any category';
}

export function RuleRow({ rule }: { rule: AlertRule }): ReactNode {
  const confirm = useConfirm();
  const setEnabled = useSettingsMutation(alertEndpoints.setRuleEnabled);
  const deleteRule = useSettingsMutation(alertEndpoints.deleteRule);
  const params = { id: rule.id };
  const title = rule.cardTitle ?? rule.keyword ?? 'Every new listing';

  function confirmDeletion(): void {
    confirm({
      title: 'Delete this alert?',
      message: title,
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => deleteRule.mutate({ params }),
    });
  }

  return (
    <SwitchRow
      title={title}
      subtitle={describeRuleScope(rule)}
      value={setEnabled.isPending ? setEnabled.variables.body.enabled : rule.enabled}
      onChange={(enabled) => setEnabled.mutate({ params, body: { enabled } })}
      trailing={<IconButton icon={X} color="muted" label={`Delete ${title}`} onPress={confirmDeletion} />}
    />
  );
}
