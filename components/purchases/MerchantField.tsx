import { useState, type ReactElement, type Ref } from 'react';
import { ScrollView, type TextInput } from 'react-native';
import { Chip } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { purchaseFormCopy as copy } from '@/constants/copy/purchases';
import { fold } from '@/rules/text';
import { useAppStore } from '@/store/hooks';
import { selectKnownMerchants } from '@/store/selectors/purchases';
import { bindField } from '@/utils/formFields';
import type { PurchaseFormState } from './usePurchaseForm';

const MOST_CHIPS = 6;

interface Props {
  ref: Ref<TextInput>;
  form: PurchaseFormState;
  bringsCategory: boolean;
  onSubmit: () => void;
}

export function MerchantField({ ref, form, bringsCategory, onSubmit }: Props): ReactElement {
  const store = useAppStore();
  // Read once, so that the chips do not move under a finger and saving does not work them out again.
  const [known] = useState(() =>
    selectKnownMerchants(store.getState()).map((entry) => ({
      ...entry,
      folded: fold(entry.merchant),
    })),
  );
  const bound = bindField(form, 'merchant');
  const typed = fold(bound.value);
  const offered = known.filter(({ folded }) => folded.includes(typed)).slice(0, MOST_CHIPS);

  const type = (text: string): void => {
    bound.onChangeText(text);
    const spelling = fold(text);
    const match = known.find(({ folded }) => folded === spelling);
    if (match && bringsCategory && !form.touched.category)
      void form.setFieldValue('category', match.category);
  };
  return (
    <>
      <Field
        ref={ref}
        testID="merchant"
        label={copy.merchant}
        placeholder={copy.merchantExample}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={onSubmit}
        {...bound}
        onChangeText={type}
      />
      {offered.length > 0 && (
        <Row role="group" aria-label={copy.recent}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
          >
            <Row>
              {offered.map(({ merchant, category, folded }) => (
                <Chip
                  key={folded}
                  label={merchant}
                  isChosen={folded === typed}
                  onPress={() => {
                    bound.onChangeText(merchant);
                    void form.setFieldValue('category', category);
                  }}
                />
              ))}
            </Row>
          </ScrollView>
        </Row>
      )}
    </>
  );
}
