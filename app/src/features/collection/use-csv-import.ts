import {
  collectionImportEndpoints,
  type ColumnMapping,
  type ImportReport,
} from '@lca/contract/collection-imports';
import { useState } from 'react';
import { useApiMutation } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import type { PickedFile } from '../../device/documents/types';
import { showErrorToast } from '../../ui/toast';

interface CsvImport {
  /** Null until a file has been previewed. */
  draft: { file: PickedFile; id: string; report: ImportReport } | null;
  isPreviewing: boolean;
  isImporting: boolean;
  error: Error | null;
  chooseFile: () => void;
  changeMapping: (mapping: ColumnMapping) => void;
  confirmImport: () => void;
}

function buildFormData({ file, name }: PickedFile, fields: Record<string, string>): FormData {
  const formData = new FormData();
  for (const [field, value] of Object.entries({ ...fields, fileName: name })) formData.append(field, value);
  formData.append('file', file);
  return formData;
}

/** Choose a file, preview it, correct its columns, import it. */
export function useCsvImport(onImported: (report: ImportReport) => void): CsvImport {
  const { device } = useRuntime();
  const [draft, setDraft] = useState<CsvImport['draft']>(null);
  const preview = useApiMutation(collectionImportEndpoints.importCsv);
  const commit = useApiMutation(collectionImportEndpoints.importCsv, {
    invalidates: [collectionImportEndpoints.listImports],
    onSuccess(report) {
      setDraft(null);
      onImported(report);
    },
  });

  function previewFile(file: PickedFile, mapping?: ColumnMapping): void {
    const fields = { preview: 'true', ...(mapping && { mapping: JSON.stringify(mapping) }) };
    commit.reset();
    preview.mutate(
      { formData: buildFormData(file, fields) },
      { onSuccess: (report) => setDraft({ file, report, id: device.createId() }) },
    );
  }

  async function chooseFile(): Promise<void> {
    const file = await device.documents.pickCsv();
    if (!file) return;
    setDraft(null);
    previewFile(file);
  }

  return {
    draft,
    isPreviewing: preview.isPending,
    isImporting: commit.isPending,
    error: commit.error ?? preview.error,
    chooseFile: () =>
      void chooseFile().catch(() => showErrorToast(new Error("That file couldn't be opened."))),
    changeMapping(mapping) {
      if (draft) previewFile(draft.file, mapping);
    },
    confirmImport() {
      if (!draft) return;
      const fields = { id: draft.id, mapping: JSON.stringify(draft.report.mapping) };
      commit.mutate({ formData: buildFormData(draft.file, fields) });
    },
  };
}
