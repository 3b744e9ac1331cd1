import { collectionEndpoints } from '@lca/contract/collection';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useRuntime } from '../../api/runtime';
import { Button } from '../../ui/button';
import { showErrorToast } from '../../ui/toast';
import { useOutbox } from './outbox-provider';

export function ExportButton(): ReactNode {
  const { api, device } = useRuntime();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await outbox.sendEdits();
      await device.documents.saveCsv('collection.csv', await api.call(collectionEndpoints.exportCsv));
    },
    onError: (error) => showErrorToast(error),
  });
  return (
    <Button
      variant="secondary"
      icon={Download}
      label="Export CSV"
      disabled={!isOnline}
      isBusy={isPending}
      onPress={mutate}
    />
  );
}
