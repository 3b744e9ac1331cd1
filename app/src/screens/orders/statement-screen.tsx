import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useUser } from '../../api/runtime';
import { ExportStatementButton } from '../../features/orders/document-buttons';
import { StatementList } from '../../features/orders/statement-list';
import { useStatement } from '../../features/orders/use-orders';
import { ChipGroup } from '../../ui/chips';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { EmptyState, QueryView, SignInPrompt, Skeleton } from '../../ui/states';
import { useOpenTab } from '../../ui/use-open-tab';
import { useRouteParams } from '../../ui/use-route-params';

const GROUPING_OPTIONS = [
  { value: 'month', label: 'By month' },
  { value: 'show', label: 'By show' },
] as const;
const paramsSchema = z.object({ groupBy: z.enum(GROUPING_OPTIONS.map(({ value }) => value)).catch('month') });

const SKELETON = (
  <Column gap={16} padding={16}>
    <Skeleton width="50%" height={48} />
    <Skeleton height={270} />
  </Column>
);

export function StatementScreen(): ReactNode {
  const openTab = useOpenTab();
  const user = useUser();
  const [{ groupBy }, setParams] = useRouteParams(paramsSchema);
  const query = useStatement(groupBy);
  if (!user)
    return (
      <Screen title="Statement">
        <SignInPrompt title="Sign in to see your statement." />
      </Screen>
    );

  const sellAction = {
    label: 'Start selling',
    onPress: () => openTab('Sell'),
  };
  return (
    <Screen
      holdsList
      title="Statement"
      actions={<ExportStatementButton groupBy={groupBy} />}
      toolbar={
        <ChipGroup
          label="Group by"
          options={GROUPING_OPTIONS}
          value={groupBy}
          onChange={(value) => setParams({ groupBy: value })}
        />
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
