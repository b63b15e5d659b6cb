import { useFormik } from 'formik';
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
import { bindField, CHECK_ON_SAVE } from '@/utils/formFields';
import { useRequest } from '@/utils/useRequest';
import { CodeStep, type SentCode } from './CodeStep';

export function SignInScreen({ reason }: { reason?: SignedOutReason }): ReactElement {
  const { api } = useSessionKeeper();
  const request = useRequest();
  const [sent, setSent] = useState<SentCode>();
  const form = useFormik({
    ...CHECK_ON_SAVE,
    initialValues: { email: '' },
    validationSchema: object({ email: field.email }),
    onSubmit: (values) =>
      request.run(async () => {
        const email = field.email.cast(values.email);
        setSent({ email, ...(await api.requestCode(email)) });
      }),
  });
  if (sent) return <CodeStep {...sent} onBack={() => setSent(undefined)} />;

  const submit = (): void => void form.submitForm();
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
