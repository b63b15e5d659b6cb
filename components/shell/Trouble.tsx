import { router, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { common } from '@/constants/copy/common';
import { shellCopy } from '@/constants/copy/shell';
import { reportFailure } from '@/services/crashReports';
import { AppFrame } from './AppFrame';

interface Props {
  title: string;
  body: string;
  action?: string;
  onPress: () => void;
  children?: ReactNode;
}

export function Trouble({
  title,
  body,
  action = common.retry,
  onPress,
  children,
}: Props): ReactElement {
  return (
    <Screen kind="bare">
      <Message icon="CircleAlert" title={title} body={body}>
        <Button label={action} onPress={onPress} />
        {children}
      </Message>
    </Screen>
  );
}

export function Recovery({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => {
    hideSplash();
    reportFailure('render_error', error);
  }, [error]);
  const goHome = (): void => {
    router.replace('/');
    void retry();
  };
  return (
    <AppFrame>
      <Trouble {...shellCopy.crash} onPress={() => void retry()}>
        {/* The same screen may fail again, and an installed app has no address bar to leave by. */}
        <Button kind="plain" label={shellCopy.notFound.action} onPress={goHome} />
      </Trouble>
    </AppFrame>
  );
}

export function NotFound(): ReactElement {
  return <Trouble {...shellCopy.notFound} onPress={() => router.replace('/')} />;
}
