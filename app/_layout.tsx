import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { FreshAccounts } from '@/components/accounts/FreshAccounts';
import { Institutions } from '@/components/accounts/Institutions';
import { FirstGoal } from '@/components/goals/GoalEditor';
import { engineCode } from '@/components/import/engineCode';
import { ImportFlow } from '@/components/import/ImportFlow';
import { barsCode } from '@/components/insights/barsCode';
import { Onboarding } from '@/components/onboarding/Onboarding';
import { deckCode } from '@/components/review/deckCode';
import { CurrencyRow } from '@/components/settings/CurrencyRow';
import { AppFrame } from '@/components/shell/AppFrame';
import { Gate } from '@/components/shell/Gate';
import { Navigator } from '@/components/shell/Navigator';
import { SignInScreen } from '@/components/signIn/SignInScreen';
import { startCrashReports } from '@/services/crashReports';
import type { SignedOutReason } from '@/store/sessionKeeper';
import { keepListsDrawing } from '@/utils/platform/lists';

export { Recovery as ErrorBoundary } from '@/components/shell/Trouble';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
void preventAutoHideAsync();
keepListsDrawing();

const PRELOAD = [deckCode, barsCode, engineCode];

// Wrapped, so that their code is run only for someone who needs them.
const SignIn = (props: { reason?: SignedOutReason }): ReactElement => <SignInScreen {...props} />;
const FirstRun = (): ReactElement => (
  <Onboarding {...{ CurrencyRow, FirstGoal, ImportFlow, Institutions }} />
);

export default function RootLayout(): ReactElement {
  return (
    <AppFrame>
      <Gate SignIn={SignIn} onboarding={<FirstRun />}>
        <Navigator preload={PRELOAD} />
        <FreshAccounts />
      </Gate>
    </AppFrame>
  );
}
