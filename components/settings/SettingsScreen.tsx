import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StrandedCopy } from '@/components/shared/StrandedCopy';
import { Card, SectionTitle } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { common } from '@/constants/copy/common';
import { settingsCopy as copy } from '@/constants/copy/settings';
import { strandedCopy } from '@/constants/copy/stranded';
import { changeSettings } from '@/store/actions/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useKeptCopies } from '@/store/keptCopies';
import { selectCurrency } from '@/store/selectors/settings';
import { CurrencyRow } from './CurrencyRow';
import { DataSettings } from './DataSettings';
import { HourlyPayRow } from './HourlyPayRow';
import { RejectedWrites } from './RejectedWrites';
import { ReminderSettings } from './ReminderSettings';

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const { stranded } = useKeptCopies();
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
      {stranded.map((kept) => (
        <Card key={kept.userId} title={strandedCopy.title}>
          <StrandedCopy kept={kept} />
        </Card>
      ))}
    </Screen>
  );
}
