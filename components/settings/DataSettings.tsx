import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Message';
import { RequestProblem } from '@/components/ui/Notice';
import { Question } from '@/components/ui/Question';
import { settingsCopy as copy } from '@/constants/copy/settings';
import { exportData } from '@/store/actions/export';
import { useAppDispatch, useAppSelector, useSessionKeeper } from '@/store/hooks';
import { selectRejected, selectUnsentCount } from '@/store/selectors/sync';
import { useRequest } from '@/utils/useRequest';

export function DataSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const keeper = useSessionKeeper();
  const session = keeper.getState();
  const exporting = useRequest();
  const deleting = useRequest();
  const unsent = useAppSelector((state) => selectUnsentCount(state) + selectRejected(state).length);
  const [question, setQuestion] = useState<'signOut' | 'delete'>();
  const onClosed = (): void => setQuestion(undefined);
  const askToDelete = (): void => setQuestion('delete');
  const exportAll = (): void => exporting.run(() => dispatch(exportData()));
  const signOut = (): void => {
    // The next person to sign in starts at Home.
    router.dismissTo('/');
    void keeper.signOut();
  };
  return (
    <Card>
      <ListRow label={copy.export} value={copy.exportFormat} onPress={exportAll} />
      <ListRow
        label={copy.signOut}
        note={session.phase === 'ready' ? copy.signedInAs(session.email) : undefined}
        onPress={() => (unsent > 0 ? setQuestion('signOut') : signOut())}
      />
      <ListRow label={copy.deleteAccount} isDanger onPress={askToDelete} />
      {(exporting.isBusy || deleting.isBusy) && <Spinner />}
      <RequestProblem
        request={exporting}
        action={{ label: copy.exportAgain, onPress: exportAll }}
      />
      <RequestProblem
        request={deleting}
        action={{ label: copy.deleteAgain, onPress: askToDelete }}
      />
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
          body={exporting.isBusy ? `${copy.deleteBody} ${copy.deleteStopsExport}` : copy.deleteBody}
          confirm={copy.deleteConfirm}
          onConfirm={() => deleting.run(() => keeper.deleteAccount())}
          onClosed={onClosed}
        />
      )}
    </Card>
  );
}
