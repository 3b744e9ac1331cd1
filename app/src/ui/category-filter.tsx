import { CATEGORY_OPTIONS, type Category } from '@lca/contract/categories';
import type { ReactNode } from 'react';
import { ChipGroup } from './chips';

const OPTIONS = [{ value: undefined, label: 'All' }, ...CATEGORY_OPTIONS];

interface CategoryFilterProps {
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

export function CategoryFilter({ value, onChange }: CategoryFilterProps): ReactNode {
  return <ChipGroup label="Category" options={OPTIONS} value={value} onChange={onChange} />;
}
