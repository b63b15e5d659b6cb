import { useState, type ReactElement } from 'react';
import { currenciesCopy as copy } from '@/constants/copy/currencies';
import { SPACE } from '@/constants/theme';
import { COMMON_FIRST } from '@/rules/currencies';
import { findCurrencies } from '@/rules/currencyMarks';
import { CURRENCY_NAMES } from '@/rules/currencyNames';
import { dotted } from '@/utils/format/dotted';
import { themed } from '@/utils/theme';
import { chosenState } from './Chips';
import { Field } from './Field';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Sheet, type CloseSheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Enough for every currency that shares the dollar sign. */
const MOST_ROWS = 40;
const ROWS_BEFORE_SEARCH = 12;

interface Props {
  currency: string;
  note?: string;
  onChoose: (currency: string) => void;
  onClosed: () => void;
}

export function CurrencySheet({ currency, note, onChoose, onClosed }: Props): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  // Read once, so that the rows stay where they are as the sheet leaves.
  const [usual] = useState(() => [...new Set([currency, ...COMMON_FIRST])]);
  const isSearching = query.trim() !== '';
  const found = isSearching ? findCurrencies(query) : usual;
  const shown = found.slice(0, isSearching ? MOST_ROWS : ROWS_BEFORE_SEARCH);
  const choose = (code: string | undefined, close: CloseSheet): void => {
    if (code === undefined) return;
    onChoose(code);
    close();
  };
  return (
    <Sheet title={copy.title} onClosed={onClosed}>
      {(close) => (
        <Column gap={SPACE.tight} style={styles.content}>
          {note && (
            <Text variant="caption" color="textMuted">
              {note}
            </Text>
          )}
          <Field
            label={copy.find}
            placeholder={copy.findExample}
            inputMode="search"
            autoCapitalize="none"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={() => choose(shown[0], close)}
            error={shown.length === 0 ? copy.none : undefined}
          />
          <Column gap={0}>
            {shown.map((code) => {
              const [name, sign] = CURRENCY_NAMES[code] ?? [];
              return (
                <Tappable
                  key={code}
                  {...chosenState(code === currency)}
                  onPress={() => choose(code, close)}
                  style={styles.row}
                >
                  <Text variant="control" style={styles.code}>
                    {code}
                  </Text>
                  <Text color="textMuted" style={styles.name}>
                    {dotted(name, sign)}
                  </Text>
                  {code === currency && <Icon name="Check" color="accent" />}
                </Tappable>
              );
            })}
          </Column>
          {found.length > shown.length && (
            <Text variant="caption" color="textMuted">
              {copy.more(found.length - shown.length)}
            </Text>
          )}
        </Column>
      )}
    </Sheet>
  );
}

const useStyles = themed((colors) => ({
  // The field stays put while its results come and go.
  content: { minHeight: 640 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingVertical: SPACE.tight,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  code: { minWidth: 40, flexShrink: 0 },
  name: { flex: 1 },
}));
