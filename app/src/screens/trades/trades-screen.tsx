import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useUser } from '../../api/runtime';
import { TradeRow } from '../../features/trades/trade-row';
import { useTrades } from '../../features/trades/use-trades';
import { ChipGroup } from '../../ui/chips';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { EmptyState, SignInPrompt } from '../../ui/states';
import { useOpenTab } from '../../ui/use-open-tab';
import { useRouteParams } from '../../ui/use-route-params';

const STAGE_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Past' },
] as const;
const paramsSchema = z.object({ stage: z.enum(STAGE_OPTIONS.map(({ value }) => value)).catch('open') });

export function TradesScreen(): ReactNode {
  const openTab = useOpenTab();
  const user = useUser();
  const [{ stage }, setParams] = useRouteParams(paramsSchema);
  const query = useTrades(stage);
  const openCollection = (): void => openTab('Collection');
  const emptyState = (
    <EmptyState
      icon={ArrowLeftRight}
      title={stage === 'open' ? 'No open trades' : 'No past trades'}
      message="Share your collection to get offers, or open someone else's to make one."
      action={{ label: 'Go to your collection', onPress: openCollection }}
    />
  );

  return (
    <Screen
      holdsList
      title="Trades"
      toolbar={
        <ChipGroup
          label="Trades"
          options={STAGE_OPTIONS}
          value={stage}
          onChange={(value) => setParams({ stage: value })}
        />
      }
    >
      {user ? (
        <PagedList
          query={query}
          renderItem={(trade) => <TradeRow trade={trade} />}
          estimatedItemSize={81}
          empty={emptyState}
        />
      ) : (
        <SignInPrompt title="Sign in to see your trades." />
      )}
    </Screen>
  );
}
