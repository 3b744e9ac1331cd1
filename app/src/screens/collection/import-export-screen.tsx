import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useUser } from '../../api/runtime';
import { ExportButton } from '../../features/collection/export-button';
import { ImportHistory } from '../../features/collection/import-history';
import { ImportPreview } from '../../features/collection/import-preview';
import { useCsvImport } from '../../features/collection/use-csv-import';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SignInPrompt } from '../../ui/states';
import { ErrorText, Heading, Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useOpenTab } from '../../ui/use-open-tab';

const TITLE = 'Import and export';

export function ImportExportScreen(): ReactNode {
  const openTab = useOpenTab();
  const user = useUser();
  const isOnline = useIsOnline();
  const { draft, error, isPreviewing, isImporting, chooseFile, changeMapping, confirmImport } = useCsvImport(
    ({ totalQuantity }) => {
      showToast({ title: `Imported ${formatCount(totalQuantity, 'card')}`, color: 'green' });
      openTab('Collection');
    },
  );

  if (!user) {
    return (
      <Screen title={TITLE}>
        <SignInPrompt title="Sign in to import your collection." />
      </Screen>
    );
  }

  if (draft) {
    const footer = (
      <>
        <ErrorText message={error?.message} />
        <Button
          label={`Import ${formatCount(draft.report.totalQuantity, 'card')}`}
          disabled={!isOnline || draft.report.refusal !== null}
          isBusy={isPreviewing || isImporting}
          onPress={confirmImport}
        />
      </>
    );
    return (
      <Screen title="Check your import" footer={footer}>
        <ListRow
          icon={FileUp}
          title={draft.file.name}
          trailing={<Button isCompact variant="secondary" label="Change file" onPress={chooseFile} />}
        />
        <ImportPreview report={draft.report} onChangeMapping={changeMapping} />
      </Screen>
    );
  }

  return (
    <Screen title={TITLE}>
      <Panel>
        <Heading>Import</Heading>
        <Text color="muted">
          Use a CSV from TCGplayer, ManaBox, Deckbox, Dragon Shield, MTGGoldfish or your own spreadsheet. You
          check it before anything is added, and you can undo it later.
        </Text>
        <ErrorText message={error?.message} />
        <Button
          icon={FileUp}
          label="Choose a CSV file"
          disabled={!isOnline}
          isBusy={isPreviewing}
          onPress={chooseFile}
        />
      </Panel>
      <Panel>
        <Heading>Export</Heading>
        <Text color="muted">
          Every item with its grade, cost and estimate, in a file that opens in any spreadsheet.
        </Text>
        <ExportButton />
      </Panel>
      <ImportHistory />
    </Screen>
  );
}
