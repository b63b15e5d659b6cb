import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { releaseCopy as copy } from '@/constants/copy/release';
import { apiAddressProblem } from '@/services/apiAddress';

/** A build that has no usable server address says so, in place of the app. */
export function NeedsServer({ children }: { children: ReactNode }): ReactNode {
  const problem = apiAddressProblem();
  useEffect(() => {
    if (problem) hideSplash();
  }, [problem]);
  if (!problem) return children;
  return (
    <Screen kind="bare">
      <Message icon="CircleAlert" title={copy.noServer} body={copy.addressProblems[problem]} />
    </Screen>
  );
}
