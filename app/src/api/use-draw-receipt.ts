import type { DrawReceipt } from '@lca/contract/draws';
import { useMemo } from 'react';
import { useStoredValue } from './use-stored-value';

/** What this device saw and sent when the current account entered the draw. Null if it did not enter here. */
export function useDrawReceipt(
  drawId: string,
): [receipt: DrawReceipt | null, saveReceipt: (receipt: DrawReceipt) => void] {
  const [json, setJson] = useStoredValue(`draw-receipt:${drawId}`);
  const receipt = useMemo(() => (json ? (JSON.parse(json) as DrawReceipt) : null), [json]);
  return [receipt, (newReceipt) => setJson(JSON.stringify(newReceipt))];
}
