import { collectionImportEndpoints, type CollectionImport } from '@lca/contract/collection-imports';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useApiMutation, useApiPages } from '../../api/queries';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { formatCount, formatDayAndTime } from '../../ui/format';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { NextPageButton } from '../../ui/next-page-button';
import { QueryView, SkeletonRows } from '../../ui/states';
import { Heading } from '../../ui/text';
import { showErrorToast, showToast } from '../../ui/toast';

function ImportRow({ id, fileName, totalQuantity, createdAt }: CollectionImport): ReactNode {
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const undoImport = useApiMutation(collectionImportEndpoints.undoImport, {
    invalidates: [collectionImportEndpoints.listImports],
    onSuccess: () => showToast({ title: 'Import undone' }),
    onError: showErrorToast,
  });

  function confirmUndo(): void {
    confirm({
      title: 'Undo this import?',
      message: "Every item that it added will be deleted, including any you've edited since.",
      confirmLabel: 'Undo import',
      isDestructive: true,
      onConfirm: () => undoImport.mutate({ params: { id } }),
    });
  }

  return (
    <ListRow
      title={fileName ?? 'CSV file'}
      subtitle={`${formatCount(totalQuantity, 'card')} · ${formatDayAndTime(createdAt)}`}
      trailing={
        <Button
          isCompact
          variant="secondary"
          label="Undo"
          disabled={!isOnline}
          isBusy={undoImport.isPending}
          onPress={confirmUndo}
        />
      }
    />
  );
}

export function ImportHistory(): ReactNode {
  const query = useApiPages(collectionImportEndpoints.listImports, { query: {} });
  if (query.data ? query.data.length === 0 : query.isPaused) return null;
  return (
    <Column>
      <Heading>Past imports</Heading>
      <QueryView query={query} skeleton={<SkeletonRows count={1} />}>
        {(imports) => imports.map((pastImport) => <ImportRow key={pastImport.id} {...pastImport} />)}
      </QueryView>
      <NextPageButton query={query} />
    </Column>
  );
}
