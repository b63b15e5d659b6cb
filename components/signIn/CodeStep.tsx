import { useRef, useState, type ReactElement } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Spinner } from '@/components/ui/Message';
import { RequestProblem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { signInCopy as copy } from '@/constants/copy/signIn';
import { CORNERS, SPACE, TEXT_STEPS } from '@/constants/theme';
import { CODE_LENGTH, codeAfterEdit } from '@/rules/signIn';
import type { AwaitedCode } from '@/services/session/awaitedCode';
import { useSessionKeeper } from '@/store/hooks';
import { textStyle, themed, useColors } from '@/utils/theme';
import { useRequest } from '@/utils/useRequest';

interface Props {
  awaited: AwaitedCode;
  sendCode: (email: string) => Promise<void>;
  onBack: () => void;
}

export function CodeStep({ awaited: { email, delivery }, sendCode, onBack }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const keeper = useSessionKeeper();
  const checking = useRequest();
  const resending = useRequest();
  const input = useRef<OtpInputRef>(null);
  const digits = useRef('');
  const [lastAsked, setLastAsked] = useState<'check' | 'resend'>();
  const latest = lastAsked === 'resend' ? resending : checking;

  const verify = (code: string): void => {
    setLastAsked('check');
    checking.run(() => keeper.signIn(email, code).finally(() => input.current?.setValue('')));
  };
  const resend = (): void => {
    setLastAsked('resend');
    resending.run(() => sendCode(email).finally(() => input.current?.focus()));
  };

  return (
    <Screen kind="bare" title={copy.codeTitle}>
      <Text color="textMuted">{copy.sent[delivery](email)}</Text>
      <OtpInput
        ref={input}
        type="numeric"
        numberOfDigits={CODE_LENGTH}
        hideStick
        focusColor={colors.accent}
        onTextChange={(text) => (digits.current = text)}
        onFilled={verify}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: styles.cell,
          pinCodeTextStyle: styles.digit,
        }}
        textProps={{ maxFontSizeMultiplier: TEXT_STEPS.subtitle.cap }}
        // Left alone, the field would cut a pasted "654 321" short and then refuse its space.
        textInputProps={{
          'aria-label': copy.codeLabel,
          maxLength: undefined,
          onChangeText: (typed) => input.current?.setValue(codeAfterEdit(digits.current, typed)),
        }}
      />
      {checking.isBusy && <Spinner label={copy.checking} />}
      {latest === checking && !checking.isOffline ? (
        <FieldError message={checking.problem} />
      ) : (
        <RequestProblem request={latest} />
      )}
      {latest === resending && !resending.isBusy && !resending.problem && (
        <Text variant="caption" color="textMuted" role="status">
          {copy.resent}
        </Text>
      )}
      <Button kind="secondary" label={copy.resend} isBusy={resending.isBusy} onPress={resend} />
      <Button kind="plain" label={copy.otherEmail} onPress={onBack} />
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  cells: { gap: SPACE.tight },
  cell: {
    flex: 1,
    height: 58,
    borderRadius: CORNERS.row,
    borderColor: colors.bar,
    backgroundColor: colors.surface,
  },
  digit: { ...textStyle(TEXT_STEPS.subtitle), color: colors.text },
}));
