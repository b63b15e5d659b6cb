import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { settingsCopy as copy } from '@/constants/copy/settings';
import { CURRENCIES } from '@/rules/currencies';
import { fold } from '@/rules/text';

const COMMON = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY', 'INR', 'CHF', 'BRL', 'MXN', 'SEK'];

export function CurrencyRow({
  currency,
  onChoose,
}: {
  currency: string;
  onChoose: (currency: string) => void;
}): ReactElement {
  const [typed, setTyped] = useState<string>();
  const query = fold(typed ?? '').toUpperCase();
  const offered = query
    ? CURRENCIES.filter((code) => code.startsWith(query))
    : [...new Set([currency, ...COMMON])];
  return (
    <>
      <ListRow label={copy.currency} value={currency} onPress={() => setTyped('')} />
      {typed !== undefined && (
        <Sheet title={copy.currency} onClosed={() => setTyped(undefined)}>
          {(close) => (
            <>
              <Field
                label={copy.findCurrency}
                autoCapitalize="characters"
                autoCorrect={false}
                value={typed}
                onChangeText={setTyped}
                error={offered.length === 0 ? copy.noCurrency : undefined}
              />
              <Row wrap>
                {offered.map((code) => (
                  <Chip
                    key={code}
                    label={code}
                    isChosen={code === currency}
                    onPress={() => {
                      onChoose(code);
                      close();
                    }}
                  />
                ))}
              </Row>
              <Text variant="caption" color="textMuted">
                {copy.currencyNote}
              </Text>
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
