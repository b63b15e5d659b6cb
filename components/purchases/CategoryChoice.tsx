import { memo, type ReactElement } from 'react';
import { ChipGroup } from '@/components/ui/Chips';
import { CATEGORY_NAMES } from '@/constants/copy/common';
import { purchaseFormCopy } from '@/constants/copy/purchases';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors/settings';
import { CATEGORIES, type Category } from '@/types/vocabulary';

interface Props {
  chosen: Category;
  onChoose: (category: Category) => void;
}

/** Memoised, so that a key in another field does not render its chips again. */
export const CategoryChoice = memo(function CategoryChoice({
  chosen,
  onChoose,
}: Props): ReactElement {
  const { focusCategories } = useAppSelector(selectSettings);
  return (
    <ChipGroup
      label={purchaseFormCopy.category}
      values={[...new Set([...focusCategories, ...CATEGORIES])]}
      names={CATEGORY_NAMES}
      chosen={chosen}
      onChoose={onChoose}
    />
  );
});
