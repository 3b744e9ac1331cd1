import { lotImportEndpoints } from '@lca/contract/lot-imports';
import { useMutation } from '@tanstack/react-query';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../../api/connectivity';
import { useApiMutation } from '../../../api/queries';
import { useRuntime } from '../../../api/runtime';
import { Button } from '../../../ui/button';
import { ErrorText } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import type { LotSourceProps } from './lot-batch';

interface RowsSourceProps extends LotSourceProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function RowsSource({ text, onChangeText, onPreview }: RowsSourceProps): ReactNode {
  const { api, device } = useRuntime();
  const isOnline = useIsOnline();
  const readText = useApiMutation(lotImportEndpoints.readText, { onSuccess: onPreview });
  const readFile = useMutation({
    async mutationFn() {
      const picked = await device.documents.pickCsv();
      if (!picked) return;
      const formData = new FormData();
      formData.append('file', picked.file);
      onPreview(await api.call(lotImportEndpoints.readFile, { formData }));
    },
  });

  return (
    <>
      <TextField
        multiline
        label="Paste rows"
        hint="One lot a line: item, price, seconds, grade. Only the item is needed. Rows from a spreadsheet work too."
        placeholder={'1993 SP Jeter #279, $5, 20, PSA 9\nMystery pack'}
        autoCorrect={false}
        textAlignVertical="top"
        value={text}
        error={readText.error?.message}
        onChangeText={onChangeText}
        style={{ height: 160 }}
      />
      <Button
        label="Preview"
        disabled={!isOnline || text.trim() === ''}
        isBusy={readText.isPending}
        onPress={() => readText.mutate({ body: { text } })}
      />
      <Button
        variant="secondary"
        icon={FileUp}
        label="Choose a CSV file"
        disabled={!isOnline}
        isBusy={readFile.isPending}
        onPress={() => readFile.mutate()}
      />
      <ErrorText message={readFile.error?.message} />
    </>
  );
}
