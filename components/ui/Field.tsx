import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { CORNERS, TEXT_STEPS } from '@/constants/theme';
import { textStyle, themed, useColors } from '@/utils/theme';
import { Column } from './Layout';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  hidesLabel?: boolean;
  error?: string;
  isAmount?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({ label, hidesLabel, error, isAmount, ...rest }: Props): ReactElement {
  const styles = useFieldStyles();
  const colors = useColors();
  return (
    <Column gap={6}>
      {!hidesLabel && (
        <Text variant="overline" color="textMuted" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        inputMode={isAmount ? 'decimal' : undefined}
        placeholder={isAmount ? '0' : undefined}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={TEXT_STEPS[isAmount ? 'figure' : 'input'].cap}
        {...rest}
        style={[styles.input, isAmount && styles.amount, Boolean(error) && styles.wrong]}
      />
      <FieldError message={error} />
    </Column>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  return message ? (
    <Text variant="caption" color="danger" role="alert">
      {message}
    </Text>
  ) : null;
}

export const useFieldStyles = themed((colors) => ({
  input: {
    ...textStyle(TEXT_STEPS.input),
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: CORNERS.row,
    borderWidth: 1,
    borderColor: colors.bar,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  amount: textStyle(TEXT_STEPS.figure),
  wrong: { borderColor: colors.danger },
}));
