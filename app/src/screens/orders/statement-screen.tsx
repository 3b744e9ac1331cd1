import type { StatementGrouping } from '@lca/contract/statement';
import { useNavigation } from '@react-navigation/native';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState, type ReactNode } from 'react';
import { useUser } from '../../api/runtime';
import { ExportStatementButton } from '../../features/orders/document-buttons';
import { StatementList } from '../../features/orders/statement-list';
import { useStatement } from '../../features/orders/use-orders';
import { ChipGroup } from '../../ui/chips';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { EmptyState, QueryView, SignInPrompt, Skeleton } from '../../ui/states';

const GROUPING_OPTIONS = [
  { value: 'month', label: 'By month' },
  { value: 'show', label: 'By show' },
] as const;

const SKELETON = (
  <Column gap={16} padding={16}>
    <Skeleton width="50%" height={48} />
    <Skeleton height={270} />
  </Column>
);

export function StatementScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const [groupBy, setGroupBy] = useState<StatementGrouping>('month');
  const query = useStatement(groupBy);
  if (!user)
    return (
      <Screen title="Statement">
        <SignInPrompt title="Sign in to see your statement." />
      </Screen>
    );

  const sellAction = {
    label: 'Start selling',
    onPress: () => navigation.navigate('Tabs', { screen: 'Sell' }, { pop: true }),
  };
  return (
    <Screen
      holdsList
      title="Statement"
      actions={<ExportStatementButton groupBy={groupBy} />}
      toolbar={
        <ChipGroup label="Group by" options={GROUPING_OPTIONS} value={groupBy} onChange={setGroupBy} />
      }
    >
      <QueryView query={query} skeleton={SKELETON}>
        {(statement) =>
          statement.rows.length > 0 ? (
            <StatementList statement={statement} />
          ) : (
            <EmptyState icon={Receipt} title="No sales yet" action={sellAction} />
          )
        }
      </QueryView>
    </Screen>
  );
}
