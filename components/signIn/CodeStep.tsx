import { useRef, useState, type ReactElement } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Spinner } from '@/components/ui/Message';
import { RequestProblem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { signInCopy as copy } from '@/constants/copy/signIn';
import { CORNERS, TEXT_STEPS } from '@/constants/theme';
import { CODE_LENGTH, codeDigits } from '@/rules/signIn';
import type { CodeAnswer } from '@/rules/wire';
import { useSessionKeeper } from '@/store/hooks';
import { textStyle, themed, useColors } from '@/utils/theme';
import { useRequest } from '@/utils/useRequest';

export interface SentCode extends CodeAnswer {
  email: string;
}

export function CodeStep({
  email,
  delivery,
  onBack,
}: SentCode & { onBack: () => void }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const keeper = useSessionKeeper();
  const request = useRequest();
  const input = useRef<OtpInputRef>(null);
  const [wasResent, setWasResent] = useState(false);

  const verify = (code: string): void =>
    request.run(() => keeper.signIn(email, code).finally(() => input.current?.clear()));
  const resend = (): void =>
    request.run(async () => {
      await keeper.api.requestCode(email);
      setWasResent(true);
    });

  return (
    <Screen kind="bare" title={copy.codeTitle}>
      <Text color="textMuted">{copy.sent[delivery](email)}</Text>
      <OtpInput
        ref={input}
        type="numeric"
        numberOfDigits={CODE_LENGTH}
        hideStick
        focusColor={colors.accent}
        onFilled={verify}
        theme={{ pinCodeContainerStyle: styles.cell, pinCodeTextStyle: styles.digit }}
        textProps={{ maxFontSizeMultiplier: TEXT_STEPS.subtitle.cap }}
        // Left alone, the field would cut a pasted "654 321" short and then refuse its space.
        textInputProps={{
          'aria-label': copy.codeLabel,
          maxLength: undefined,
          onChangeText: (typed) => input.current?.setValue(codeDigits(typed)),
        }}
      />
      {request.isBusy && <Spinner label={copy.checking} />}
      {request.isOffline ? (
        <RequestProblem request={request} />
      ) : (
        <FieldError message={request.problem} />
      )}
      {wasResent && !request.problem && (
        <Text variant="caption" color="textMuted" role="status">
          {copy.resent}
        </Text>
      )}
      <Button kind="secondary" label={copy.resend} onPress={resend} />
      <Button kind="plain" label={copy.otherEmail} onPress={onBack} />
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  cell: {
    width: 46,
    height: 58,
    borderRadius: CORNERS.row,
    borderColor: colors.bar,
    backgroundColor: colors.surface,
  },
  digit: { ...textStyle(TEXT_STEPS.subtitle), color: colors.text },
}));
