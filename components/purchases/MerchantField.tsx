import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Chip } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { purchaseFormCopy as copy } from '@/constants/copy/purchases';
import { nameKey } from '@/rules/merchants/identity';
import { merchantsLike, recentMerchants, suggestedCategory } from '@/rules/merchants/recent';
import { useAppStore } from '@/store/hooks';
import { loadMerchantRule, type MerchantRule } from '@/store/merchantRule';
import { selectMerchantBook } from '@/store/selectors/merchants';
import { selectPurchaseParts } from '@/store/selectors/purchases';
import type { Category } from '@/types/vocabulary';
import { useAfterPaint } from '@/utils/useAfterPaint';
import type { BoundField } from '@/utils/useForm';

const MOST_CHIPS = 6;
const CHIP_ROW = { minHeight: 44 };

interface Props {
  field: BoundField;
  /** Undefined where the name suggests none. `isPicked` when the name came from a chip. */
  onSuggestCategory: (category: Category | undefined, isPicked: boolean) => void;
  onSubmit: () => void;
}

export function MerchantField({ field, onSuggestCategory, onSubmit }: Props): ReactElement {
  // Read once, so that the chips do not move under a finger and saving does not work them out again.
  const [state] = useState(useAppStore().getState);
  const [{ parts, book }] = useState(() => ({
    parts: selectPurchaseParts(state),
    book: selectMerchantBook(state),
  }));
  const isPainted = useAfterPaint(true, false);
  const recent = useMemo(() => (isPainted ? recentMerchants(parts) : []), [isPainted, parts]);
  const [rule, setRule] = useState<MerchantRule>();

  const suggest = useLatestCallback((name: string, isPicked: boolean) =>
    onSuggestCategory(suggestedCategory(name, rule?.readTypedName, book, recent), isPicked),
  );
  const suggestAgain = useLatestCallback(() => field.value && suggest(field.value, false));
  useEffect(() => {
    // Without the rule, the user's own merchants still bring their categories.
    if (isPainted) loadMerchantRule().then(setRule, () => undefined);
  }, [isPainted]);
  useEffect(() => void suggestAgain(), [rule, recent, suggestAgain]);

  const enter = (name: string, isPicked: boolean): void => {
    field.onChangeText(name);
    suggest(name, isPicked);
  };
  const typedKey = nameKey(field.value);
  return (
    <>
      <Field
        testID="merchant"
        label={copy.merchant}
        placeholder={copy.merchantExample}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={onSubmit}
        {...field}
        onChangeText={(name) => enter(name, false)}
      />
      {parts.some((part) => part.length > 0) && (
        <Row role="group" aria-label={copy.recent} style={CHIP_ROW}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
          >
            <Row>
              {merchantsLike(field.value, recent, MOST_CHIPS).map(
                ({ merchantId, merchantName }) => (
                  <Chip
                    key={merchantId}
                    label={merchantName}
                    isChosen={merchantId === typedKey}
                    onPress={() => enter(merchantName, true)}
                  />
                ),
              )}
            </Row>
          </ScrollView>
        </Row>
      )}
    </>
  );
}
