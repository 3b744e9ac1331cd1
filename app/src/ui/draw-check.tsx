import { verifyDraw, type DrawRecord } from '@lca/contract/draws';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useMemo, type ReactNode } from 'react';
import { useDrawReceipt } from '../api/use-draw-receipt';
import { formatCount } from './format';
import { Column, Row } from './layout';
import { Text } from './text';
import { colors } from './theme';

function CheckResult({
  hasPassed,
  passText,
  failText,
}: {
  hasPassed: boolean;
  passText: string;
  failText: string;
}): ReactNode {
  return (
    <Row gap={8} align="flex-start">
      {hasPassed ? <CircleCheck size={20} color={colors.green} /> : <CircleX size={20} color={colors.red} />}
      <Text grow>{hasPassed ? passText : failText}</Text>
    </Row>
  );
}

/** A seed, hash or entry id that the user can copy. */
export function DrawValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column>
      <Text variant="captionStrong">{label}</Text>
      <Text selectable isNumeric variant="caption" color="muted">
        {value}
      </Text>
    </Column>
  );
}

interface DrawCheckProps {
  /** The id under which `useDrawReceipt` saved this device's entry. */
  drawId: string;
  record: DrawRecord;
  /** The announced start of the order. A new array recomputes the draw, so memoize it. */
  announcedIds: readonly string[];
}

/** Recomputes a draw on this device, and reports each check. */
export function DrawCheck({ drawId, record, announcedIds }: DrawCheckProps): ReactNode {
  const [receipt] = useDrawReceipt(drawId);
  const result = useMemo(() => verifyDraw(record, announcedIds, receipt), [record, announcedIds, receipt]);
  const entryCountText = formatCount(record.entries.length, 'entry', 'entries');

  return (
    <Column gap={12}>
      <Text role="alert" variant="heading" color={result.isValid ? 'green' : 'red'}>
        {result.isValid ? 'This draw checks out' : 'This draw does not check out'}
      </Text>
      <CheckResult
        hasPassed={result.isSeedValid}
        passText="The seed matches its published hash."
        failText="The seed does not match its published hash."
      />
      <CheckResult
        hasPassed={result.isResultValid}
        passText={`This device redid the draw from ${entryCountText} and got the same result.`}
        failText={`This device redid the draw from ${entryCountText} and got a different result.`}
      />
      {receipt ? (
        <>
          <CheckResult
            hasPassed={result.isHashUnchanged === true}
            passText="The hash is the one you saw when you entered."
            failText="The hash has changed since you entered."
          />
          <CheckResult
            hasPassed={result.isOwnEntryListed === true}
            passText={`Your random value is in the list. Your entry was drawn number ${String(result.ownPosition)}.`}
            failText="Your entry is missing from the list, or was changed."
          />
        </>
      ) : (
        <Row gap={8} align="flex-start">
          <CircleMinus size={20} color={colors.muted} />
          <Text grow color="muted">
            This device holds no entry of yours, so it has no earlier hash or random value to compare.
          </Text>
        </Row>
      )}
      <DrawValue label="Seed" value={record.seed} />
      {receipt && <DrawValue label="Your entry" value={receipt.entry.id} />}
      <Text variant="caption" color="muted">
        This check cannot show that every other entry is a different, real person.
      </Text>
    </Column>
  );
}
