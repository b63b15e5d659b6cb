import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chips';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { CATEGORY_NAMES, common } from '@/constants/copy/common';
import { merchantCopy as copy } from '@/constants/copy/merchants';
import { usualCategory } from '@/rules/merchants/recent';
import type { ShownPurchase } from '@/rules/merchants/shown';
import { categoriseMerchant, muteMerchant } from '@/store/actions/merchants';
import { useAppDispatch } from '@/store/hooks';
import { CATEGORIES } from '@/types/vocabulary';
import { RenameSheet } from './RenameSheet';

interface Props {
  example: ShownPurchase;
  purchases: readonly ShownPurchase[];
}

export function Corrections({ example, purchases }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState<'name' | 'category'>();
  const { merchantId: id, merchantName: name, isMuted } = example;
  const category = usualCategory(purchases);
  const onClosed = (): void => setOpen(undefined);
  return (
    <Card>
      <ListRow label={copy.rename} onPress={() => setOpen('name')} />
      <ListRow
        label={copy.category}
        note={CATEGORY_NAMES[category]}
        onPress={() => setOpen('category')}
      />
      <Toggle
        label={copy.mute}
        isOn={isMuted}
        onChange={(isOn) => dispatch(muteMerchant(id, isOn))}
      />
      {isMuted && (
        <Text variant="caption" color="textMuted">
          {copy.mutedNote}
        </Text>
      )}
      {open === 'name' && <RenameSheet id={id} name={name} onClosed={onClosed} />}
      {open === 'category' && (
        <Sheet
          title={name}
          subtitle={copy.categoryNote}
          onClosed={onClosed}
          action={(close) => <Button kind="plain" label={common.cancel} onPress={() => close()} />}
        >
          {(close) => (
            <ChipGroup
              label={copy.category}
              values={CATEGORIES}
              names={CATEGORY_NAMES}
              chosen={category}
              onChoose={(chosen) => {
                dispatch(categoriseMerchant(id, chosen));
                close();
              }}
            />
          )}
        </Sheet>
      )}
    </Card>
  );
}
