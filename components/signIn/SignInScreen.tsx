import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice, RequestProblem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { signInCopy as copy } from '@/constants/copy/signIn';
import * as field from '@/rules/fields';
import { useSessionKeeper } from '@/store/hooks';
import type { SignedOutReason } from '@/store/sessionKeeper';
import { bindField, useForm, whenValid } from '@/utils/formFields';
import { useRequest } from '@/utils/useRequest';
import { CodeStep, type SentCode } from './CodeStep';

export function SignInScreen({ reason }: { reason?: SignedOutReason }): ReactElement {
  const { api } = useSessionKeeper();
  const request = useRequest();
  const [sent, setSent] = useState<SentCode>();
  const form = useForm({ email: '' });
  if (sent) return <CodeStep {...sent} onBack={() => setSent(undefined)} />;

  const sendCode = async (): Promise<void> => {
    const email = field.email.cast(form.values.email);
    setSent({ email, ...(await api.requestCode(email)) });
  };
  const submit = (): void =>
    whenValid(form, object({ email: field.email }), () => request.run(sendCode));
  return (
    <Screen kind="bare">
      <Text variant="overline" color="accent">
        {common.appName}
      </Text>
      <Text variant="figure" role="heading">
        {copy.title}
      </Text>
      <Text color="textMuted">{copy.pitch}</Text>
      {reason && <Notice text={copy.signedOut[reason]} />}
      <Field
        testID="email"
        label={copy.email}
        placeholder={copy.emailExample}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
        {...bindField(form, 'email')}
      />
      <Button testID="send-code" label={copy.sendCode} isBusy={request.isBusy} onPress={submit} />
      <RequestProblem request={request} />
      <Text variant="caption" color="textMuted" centered>
        {copy.noPassword}
      </Text>
    </Screen>
  );
}
