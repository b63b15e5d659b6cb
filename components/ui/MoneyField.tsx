import { useState, type ReactElement } from 'react';
import { currenciesCopy as copy } from '@/constants/copy/currencies';
import { CORNERS, SPACE } from '@/constants/theme';
import { withoutMarks } from '@/rules/amountText';
import { themed } from '@/utils/theme';
import { readTyped, type TypedAmount } from '@/utils/typedAmounts';
import type { Form } from '@/utils/useForm';
import { Chip } from './Chips';
import { CurrencySheet } from './CurrencySheet';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const MOST_CHOICES = 4;

interface Props extends Omit<FieldProps, 'label'> {
  form: Pick<Form<TypedAmount>, 'values' | 'bind'>;
  label: (currency: string) => string;
  /** A sheet cannot open another, so there the currency is chosen by typing it. */
  isInSheet?: boolean;
}

/** An amount beside the currency that it will be saved in, which a sign in its text can change. */
export function MoneyField({ form, label, isInSheet, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const [isChoosing, setIsChoosing] = useState(false);
  const amount = form.bind('amount');
  const reading = readTyped(form.values);
  const choices = amount.error && 'problem' in reading ? reading.choices : undefined;

  const choose = (currency: string): void => {
    const asChosen = readTyped({ amount: amount.value, currency });
    const isOverruled = asChosen.currency !== currency || 'choices' in asChosen;
    form.bind('currency').onChangeText(currency);
    amount.onChangeText(isOverruled ? withoutMarks(amount.value) : amount.value);
  };
  const control = (
    <Tappable
      testID="currency"
      aria-label={copy.control(reading.currency)}
      onPress={() => setIsChoosing(true)}
      style={styles.control}
    >
      <Text variant="control">{reading.currency}</Text>
      <Icon name="ChevronDown" size={16} />
    </Tappable>
  );
  return (
    <>
      <Field
        label={label(reading.currency)}
        isAmount
        beside={!isInSheet && control}
        {...amount}
        {...rest}
      />
      {choices && (
        <Row wrap role="group" aria-label={amount.error}>
          {choices.slice(0, MOST_CHOICES).map((code) => (
            <Chip key={code} label={code} onPress={() => choose(code)} />
          ))}
        </Row>
      )}
      {isChoosing && (
        <CurrencySheet
          currency={reading.currency}
          onChoose={choose}
          onClosed={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: SPACE.gap,
    borderRadius: CORNERS.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
