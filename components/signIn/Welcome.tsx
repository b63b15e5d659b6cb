import type { ReactElement } from 'react';
import { object } from 'yup';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice, RequestProblem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { signInCopy as copy } from '@/constants/copy/signIn';
import * as field from '@/rules/fields';
import { useKeptCopies } from '@/store/keptCopies';
import type { SignedOutReason } from '@/store/sessionKeeper';
import { useForm } from '@/utils/useForm';
import { useRequest } from '@/utils/useRequest';
import { ExampleCard } from './ExampleCard';

const SCHEMA = object({ email: field.email });

interface Props {
  reason: SignedOutReason | undefined;
  /** The address to correct, after stepping back from the code. */
  lastEmail: string | undefined;
  sendCode: (email: string) => Promise<void>;
}

export function Welcome({ reason, lastEmail, sendCode }: Props): ReactElement {
  const request = useRequest();
  const { waiting } = useKeptCopies();
  const form = useForm({ email: lastEmail ?? waiting.at(-1) ?? '' }, SCHEMA);
  const submit = (): void =>
    form.submit(({ email }) => request.run(() => sendCode(field.email.cast(email))));
  const news = [reason && copy.signedOut[reason], ...waiting.map(copy.waiting)].join(' ').trim();
  return (
    <Screen kind="bare">
      <Text variant="overline" color="accent">
        {common.appName}
      </Text>
      <Text variant="title" role="heading">
        {copy.title}
      </Text>
      <Text color="textMuted">{copy.pitch}</Text>
      {news ? <Notice text={news} /> : <ExampleCard />}
      <Field
        testID="email"
        label={copy.email}
        placeholder={copy.emailExample}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
        {...form.bind('email')}
      />
      <Button testID="send-code" label={copy.sendCode} isBusy={request.isBusy} onPress={submit} />
      <RequestProblem request={request} />
      <Text variant="caption" color="textMuted" centered>
        {copy.noPassword}
      </Text>
    </Screen>
  );
}
