import { useState, type ReactNode } from 'react';
import { Button } from './button';
import { Column } from './layout';

const INITIAL_ROW_COUNT = 8;
const EXPANSION_ROW_COUNT = 50;

/** A long list inside a form, which already scrolls and so cannot hold a virtualised list. */
export function ExpandableRows<Item>({
  items,
  renderItem,
}: {
  items: Item[];
  renderItem: (item: Item, index: number) => ReactNode;
}): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Column>
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <Button
          variant="plain"
          label={`Show more (${items.length - rowCount})`}
          onPress={() => setRowCount(rowCount + EXPANSION_ROW_COUNT)}
        />
      )}
    </Column>
  );
}
