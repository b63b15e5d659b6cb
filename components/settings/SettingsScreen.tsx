import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Card, SectionTitle } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Message';
import { RequestProblem } from '@/components/ui/Notice';
import { Question } from '@/components/ui/Question';
import { Screen } from '@/components/ui/Screen';
import { common } from '@/constants/copy/common';
import { settingsCopy as copy } from '@/constants/copy/settings';
import { exportData } from '@/store/actions/export';
import { changeSettings } from '@/store/actions/settings';
import { useAppDispatch, useAppSelector, useSessionKeeper } from '@/store/hooks';
import { selectCurrency } from '@/store/selectors/settings';
import { selectRejected, selectUnsentCount } from '@/store/selectors/sync';
import { useRequest } from '@/utils/useRequest';
import { CurrencyRow } from './CurrencyRow';
import { HourlyPayRow } from './HourlyPayRow';
import { RejectedWrites } from './RejectedWrites';
import { ReminderSettings } from './ReminderSettings';

function DataSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const keeper = useSessionKeeper();
  const session = keeper.getState();
  const request = useRequest();
  const unsent = useAppSelector((state) => selectUnsentCount(state) + selectRejected(state).length);
  const [question, setQuestion] = useState<'signOut' | 'delete'>();
  const onClosed = (): void => setQuestion(undefined);
  const signOut = (): void => {
    // The next person to sign in starts at Home.
    router.dismissTo('/');
    void keeper.signOut();
  };
  return (
    <Card>
      <ListRow
        label={copy.export}
        value={copy.exportFormat}
        onPress={() => request.run(() => dispatch(exportData()))}
      />
      <ListRow
        label={copy.signOut}
        note={session.phase === 'ready' ? copy.signedInAs(session.email) : undefined}
        onPress={() => (unsent > 0 ? setQuestion('signOut') : signOut())}
      />
      <ListRow label={copy.deleteAccount} isDanger onPress={() => setQuestion('delete')} />
      {request.isBusy && <Spinner />}
      <RequestProblem request={request} />
      {question === 'signOut' && (
        <Question
          title={copy.signOutTitle}
          body={copy.signOutBody(unsent)}
          confirm={copy.signOutAnyway}
          onConfirm={signOut}
          onClosed={onClosed}
        />
      )}
      {question === 'delete' && (
        <Question
          title={copy.deleteTitle}
          body={copy.deleteBody}
          confirm={copy.deleteConfirm}
          onConfirm={() => request.run(() => keeper.deleteAccount())}
          onClosed={onClosed}
        />
      )}
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  return (
    <Screen kind="page" title={common.settings}>
      <RejectedWrites />
      <SectionTitle>{copy.money}</SectionTitle>
      <Card>
        <CurrencyRow
          currency={currency}
          onChoose={(chosen) => dispatch(changeSettings({ currency: chosen }))}
        />
        <HourlyPayRow />
        <ListRow label={copy.accounts} onPress={() => router.navigate('/settings/accounts')} />
      </Card>
      <SectionTitle>{copy.reminders}</SectionTitle>
      <ReminderSettings />
      <SectionTitle>{copy.data}</SectionTitle>
      <DataSettings />
    </Screen>
  );
}
