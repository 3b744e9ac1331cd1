import type { Card } from '@lca/contract/price-guide';
import { useState, type ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { CARD_SEARCH_PLACEHOLDER, CardSearchResults } from './card-search-results';

interface CardPickerSheetProps {
  /** The caller unmounts the sheet. */
  onPick: (card: Card) => void;
  onClose: () => void;
  /** For an alternative to picking, such as adding an item by hand. */
  footer?: ReactNode;
}

export function CardPickerSheet({ onPick, onClose, footer }: CardPickerSheetProps): ReactNode {
  const [text, setText] = useState('');
  return (
    <Sheet holdsList title="Find a card" onClose={onClose} footer={footer}>
      <Column padding={16}>
        <SearchField placeholder={CARD_SEARCH_PLACEHOLDER} onSearch={setText} />
      </Column>
      <CardSearchResults text={text} onPick={onPick} />
    </Sheet>
  );
}
