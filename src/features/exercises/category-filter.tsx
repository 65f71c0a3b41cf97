import { memo, type ReactNode } from 'react';
import { CATEGORY_LABELS } from '../../domain/catalogue/labels';
import { type Category } from '../../domain/catalogue/types';
import { ChipChoice, ChipStrip, optionsOf } from '../../ui/choices';

const OPTIONS = [{ value: null, label: 'All' }, ...optionsOf(CATEGORY_LABELS)];

interface CategoryFilterProps {
  value: Category | null;
  onChange: (category: Category | null) => void;
}

export const CategoryFilter = memo(function CategoryFilter(props: CategoryFilterProps): ReactNode {
  return (
    <ChipStrip>
      <ChipChoice label="Category" options={OPTIONS} {...props} />
    </ChipStrip>
  );
});
