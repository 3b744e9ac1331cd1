import { alertEndpoints } from '@lca/contract/alerts';
import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useApiMutation, useApiQuery } from '../../api/queries';
import { useUser } from '../../api/runtime';
import { useRequestNotificationPermission } from '../../api/use-notification-permission';
import { IconButton } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { useSettingsMutation } from './use-settings-mutation';

/** A header action that adds or deletes the alert rule for one card. */
export function CardAlertButton({ cardId }: { cardId: string }): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const requestPermission = useRequestNotificationPermission();
  const settings = useApiQuery(alertEndpoints.getAlertSettings, {}).data;
  const deleteRule = useSettingsMutation(alertEndpoints.deleteRule);
  const createRule = useApiMutation(alertEndpoints.createRule, {
    invalidates: [alertEndpoints.getAlertSettings],
    onSuccess() {
      showToast({ title: 'Alert added', detail: "We'll tell you when this card comes up for sale." });
      requestPermission();
    },
    onError(error) {
      const action = { label: 'Manage', onPress: () => navigation.navigate('AlertSettings') };
      showToast({ title: error.message, color: 'red', action });
    },
  });

  const rule = settings?.rules.find((candidate) => candidate.cardId === cardId && candidate.enabled);
  return rule ? (
    <IconButton
      icon={BellRing}
      color="gold"
      label="Stop alerts for this card"
      disabled={deleteRule.isPending}
      onPress={() => deleteRule.mutate({ params: { id: rule.id } })}
    />
  ) : (
    <IconButton
      icon={BellPlus}
      label="Alert me about this card"
      disabled={createRule.isPending}
      onPress={() => (user ? createRule.mutate({ body: { cardId } }) : navigation.navigate('SignIn'))}
    />
  );
}
