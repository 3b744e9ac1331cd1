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
}

export function CardPickerSheet({ onPick, onClose }: CardPickerSheetProps): ReactNode {
  const [text, setText] = useState('');
  return (
    <Sheet holdsList title="Find a card" onClose={onClose}>
      <Column padding={16}>
        <SearchField autoFocus placeholder={CARD_SEARCH_PLACEHOLDER} value={text} onSearch={setText} />
      </Column>
      <CardSearchResults text={text} onPick={onPick} />
    </Sheet>
  );
}
