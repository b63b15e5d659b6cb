import { useState, type ReactElement } from 'react';
import { ImportButton } from '@/components/shared/ImportButton';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { RequestProblem } from '@/components/ui/Notice';
import { Question } from '@/components/ui/Question';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { accountsCopy as copy } from '@/constants/copy/accounts';
import { common } from '@/constants/copy/common';
import { removeDemoData } from '@/store/actions/online';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectDemoCount, selectLinkedAccounts } from '@/store/selectors/purchases';
import { useRequest } from '@/utils/useRequest';
import { InstitutionCard } from './InstitutionCard';
import { Institutions } from './Institutions';

export function AccountsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const accounts = useAppSelector(selectLinkedAccounts);
  const demoCount = useAppSelector(selectDemoCount);
  const request = useRequest();
  const [sheet, setSheet] = useState<'link' | 'removeDemo'>();
  const closeSheet = (): void => setSheet(undefined);
  const institutions = new Map(accounts.map((account) => [account.institutionId, account]));
  return (
    <Screen kind="page" title={copy.title}>
      {accounts.length === 0 && (
        <Message icon="Landmark" title={copy.emptyTitle} body={copy.emptyBody} />
      )}
      {[...institutions].map(([id, first]) => (
        <InstitutionCard
          key={id}
          first={first}
          accounts={accounts.filter(({ institutionId }) => institutionId === id)}
        />
      ))}
      <Button icon="Plus" label={copy.linkNew} onPress={() => setSheet('link')} />
      <ImportButton kind="secondary" />
      {(demoCount > 0 || accounts.some(({ demo }) => demo)) && (
        <Button
          kind="danger"
          label={copy.removeDemo}
          isBusy={request.isBusy}
          onPress={() => setSheet('removeDemo')}
        />
      )}
      <RequestProblem
        request={request}
        action={{ label: copy.removeAgain, onPress: () => setSheet('removeDemo') }}
      />
      {sheet === 'link' && (
        <Sheet
          title={copy.choose}
          onClosed={closeSheet}
          action={(close) => <Button kind="plain" label={common.close} onPress={() => close()} />}
        >
          {(close) => <Institutions onLinked={() => close()} />}
        </Sheet>
      )}
      {sheet === 'removeDemo' && (
        <Question
          title={copy.removeDemoTitle}
          body={copy.removeDemoBody(demoCount)}
          confirm={copy.remove}
          onConfirm={() => request.run(() => dispatch(removeDemoData()))}
          onClosed={closeSheet}
        />
      )}
    </Screen>
  );
}
