import type { AccountEvent } from '@lca/contract/accounts';
import { alertEndpoints } from '@lca/contract/alerts';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useUser } from '../../api/runtime';
import { useUserChannel } from '../../api/use-channel';
import { PermissionNotice } from '../../features/alerts/permission-notice';
import { RuleList } from '../../features/alerts/rule-list';
import { TopicSwitches } from '../../features/alerts/topic-switches';
import { Screen } from '../../ui/screen';
import { QueryView, SignInPrompt } from '../../ui/states';

export function AlertSettingsScreen(): ReactNode {
  const query = useApiQuery(alertEndpoints.getAlertSettings, {});
  // The rule limit depends on VIP.
  useUserChannel<AccountEvent>({ account_updated: () => void query.refetch() });
  return (
    <Screen title="Alert settings">
      {useUser() ? (
        <QueryView query={query}>
          {({ mutedTopics, rules, ruleLimit }) => (
            <>
              <PermissionNotice />
              <TopicSwitches mutedTopics={mutedTopics} />
              <RuleList rules={rules} ruleLimit={ruleLimit} />
            </>
          )}
        </QueryView>
      ) : (
        <SignInPrompt title="Sign in to set up alerts." />
      )}
    </Screen>
  );
}
