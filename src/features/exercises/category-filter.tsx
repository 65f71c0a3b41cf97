import type { ReactNode } from 'react';
import { CATEGORY_LABELS } from '../../domain/catalogue/labels';
import { CATEGORIES, type Category } from '../../domain/catalogue/types';
import { ChipChoice } from '../../ui/choices';

const OPTIONS = [
  { value: null, label: 'All' },
  ...CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] })),
];

interface CategoryFilterProps {
  value: Category | null;
  onChange: (category: Category | null) => void;
}

export function CategoryFilter(props: CategoryFilterProps): ReactNode {
  return <ChipChoice label="Category" options={OPTIONS} {...props} />;
}
