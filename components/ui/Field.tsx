import {
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { CORNERS, SPACE, TEXT_STEPS } from '@/constants/theme';
import { textStyle, themed, useColors } from '@/utils/theme';
import type { BoundField } from '@/utils/useForm';
import { RevealContext } from './Scroller';
import { Text } from './Text';

export interface Focusable {
  focus(): void;
}

interface FrameProps extends Partial<Pick<BoundField, 'error' | 'call'>> {
  /** For the eye only: the input carries its own name. */
  label?: string;
  input: { current: Focusable | null };
  children: ReactNode;
}

/** An input between its label and its message, which come into view together when it is called. */
export function FieldFrame({ label, error, call, input, children }: FrameProps): ReactElement {
  const frame = useRef<View>(null);
  const reveal = useContext(RevealContext);
  const answer = useEffectEvent(() => {
    input.current?.focus();
    if ((error || call?.scrolls) && frame.current) reveal(frame.current);
  });
  useEffect(() => {
    if (call) answer();
  }, [call]);
  return (
    <View ref={frame} collapsable={false} style={useStyles().frame}>
      {label && (
        <Text variant="overline" color="textMuted" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
    </View>
  );
}

export interface FieldProps extends TextInputProps, Pick<FrameProps, 'error' | 'call'> {
  label: string;
  hidesLabel?: boolean;
  isAmount?: boolean;
  /** A control beside the input. */
  beside?: ReactNode;
}

export function Field({
  label,
  hidesLabel,
  error,
  call,
  isAmount,
  beside,
  ...rest
}: FieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const input = useRef<TextInput>(null);
  return (
    <FieldFrame label={hidesLabel ? undefined : label} {...{ error, call, input }}>
      <View style={styles.line}>
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode={isAmount ? 'decimal' : undefined}
          placeholder={isAmount ? '0' : undefined}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={TEXT_STEPS[isAmount ? 'figure' : 'input'].cap}
          // A refused form keeps its keyboard. The web build does not know `submitBehavior`.
          blurOnSubmit={rest.onSubmitEditing ? false : undefined}
          {...rest}
          style={[styles.input, isAmount && styles.amount, Boolean(error) && styles.wrong]}
        />
        {beside}
      </View>
    </FieldFrame>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  return message ? (
    <Text variant="caption" color="danger" role="alert">
      {message}
    </Text>
  ) : null;
}

const useStyles = themed((colors) => ({
  frame: { gap: 6 },
  line: { flexDirection: 'row', gap: SPACE.tight },
  input: {
    ...textStyle(TEXT_STEPS.input),
    flex: 1,
    minWidth: 0,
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
