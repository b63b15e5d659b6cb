import type { ReactElement } from 'react';
import { ChipGroup } from '@/components/ui/Chips';
import { CATEGORY_NAMES } from '@/constants/copy/common';
import { purchaseFormCopy } from '@/constants/copy/purchases';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors/settings';
import { CATEGORIES } from '@/types/vocabulary';
import type { PurchaseFormState } from './purchaseValues';

export function CategoryChoice({ form }: { form: PurchaseFormState }): ReactElement {
  const { focusCategories } = useAppSelector(selectSettings);
  return (
    <ChipGroup
      label={purchaseFormCopy.category}
      values={[...new Set([...focusCategories, ...CATEGORIES])]}
      names={CATEGORY_NAMES}
      chosen={form.values.category}
      onChoose={(category) => form.set('category', category)}
    />
  );
}
