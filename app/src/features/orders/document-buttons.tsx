import { parcelEndpoints, type Parcel } from '@lca/contract/parcels';
import { statementEndpoints, type StatementGrouping } from '@lca/contract/statement';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useRuntime } from '../../api/runtime';
import { Button, IconButton } from '../../ui/button';
import { showErrorToast } from '../../ui/toast';

/** Button props for a task that fetches a document and hands it to the device. */
function useDocumentTask(task: () => Promise<void>): { onPress: () => void; disabled: boolean } {
  const { mutate, isPending } = useMutation({ mutationFn: task, onError: (error) => showErrorToast(error) });
  const isOnline = useIsOnline();
  return { onPress: mutate, disabled: isPending || !isOnline };
}

export function PrintSlipButton({ parcel }: { parcel: Parcel }): ReactNode {
  const { api, device } = useRuntime();
  const buttonProps = useDocumentTask(async () => {
    await device.documents.printHtml(
      await api.call(parcelEndpoints.getPackingSlip, { params: { id: parcel.id } }),
    );
  });
  return (
    <IconButton icon={Printer} label={`Print packing slip for ${parcel.buyerHandle}`} {...buttonProps} />
  );
}

export function PrintAllSlipsButton({ showId }: { showId: string | undefined }): ReactNode {
  const { api, device } = useRuntime();
  const buttonProps = useDocumentTask(async () => {
    await device.documents.printHtml(await api.call(parcelEndpoints.getPackingSlips, { query: { showId } }));
  });
  return <Button icon={Printer} label="Print all packing slips" {...buttonProps} />;
}

export function ExportStatementButton({ groupBy }: { groupBy: StatementGrouping }): ReactNode {
  const { api, device } = useRuntime();
  const buttonProps = useDocumentTask(async () => {
    const csv = await api.call(statementEndpoints.exportStatement, { query: { groupBy } });
    await device.documents.saveCsv(`statement-by-${groupBy}.csv`, csv);
  });
  return <IconButton icon={Download} label="Export as CSV" {...buttonProps} />;
}
