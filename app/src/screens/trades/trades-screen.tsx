import type { TradeQuery } from '@lca/contract/trades';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';
import { useUser } from '../../api/runtime';
import { TradeRow } from '../../features/trades/trade-row';
import { useTrades } from '../../features/trades/use-trades';
import { ChipGroup } from '../../ui/chips';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { EmptyState, SignInPrompt } from '../../ui/states';

const STAGE_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Past' },
] as const;

export function TradesScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const [stage, setStage] = useState<TradeQuery['stage']>('open');
  const query = useTrades(stage);
  const openCollection = (): void => navigation.navigate('Tabs', { screen: 'Collection' }, { pop: true });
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
      toolbar={<ChipGroup label="Trades" options={STAGE_OPTIONS} value={stage} onChange={setStage} />}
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
