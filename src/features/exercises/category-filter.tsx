import { memo, type ReactNode } from 'react';
import { CATEGORY_LABELS } from '../../domain/catalogue/labels';
import { CATEGORIES, type Category } from '../../domain/catalogue/types';
import { ChipChoice } from '../../ui/choices';

export const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));

const OPTIONS = [{ value: null, label: 'All' }, ...CATEGORY_OPTIONS];

interface CategoryFilterProps {
  value: Category | null;
  onChange: (category: Category | null) => void;
}

export const CategoryFilter = memo(function CategoryFilter(props: CategoryFilterProps): ReactNode {
  return <ChipChoice label="Category" options={OPTIONS} {...props} />;
});
