import { useState, type ReactElement } from 'react';
import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { ListRow } from '@/components/ui/ListRow';
import { settingsCopy as copy } from '@/constants/copy/settings';

export function CurrencyRow({
  currency,
  onChoose,
}: {
  currency: string;
  onChoose: (currency: string) => void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow label={copy.currency} value={currency} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <CurrencySheet
          currency={currency}
          note={copy.currencyNote}
          onChoose={onChoose}
          onClosed={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
