import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SectionTitle } from '@/components/ui/Card';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { importCopy as copy } from '@/constants/copy/imports';
import { useAppSelector } from '@/store/hooks';
import { selectPastImports } from '@/store/selectors/imports';
import { goBack } from '@/utils/navigation';
import { ImportFlow } from './ImportFlow';
import { PastImportCard } from './PastImportCard';

function PastImports(): ReactElement {
  const imports = useAppSelector(selectPastImports);
  return (
    <>
      {imports.length > 0 && <SectionTitle>{copy.past}</SectionTitle>}
      {imports.map((each) => (
        <PastImportCard key={each.id} {...each} />
      ))}
    </>
  );
}

export function ImportScreen(): ReactElement {
  return (
    <ImportFlow onFinished={(next) => (next === 'cards' ? router.replace('/review') : goBack())}>
      {(picker) => (
        <Screen kind="page" title={copy.title}>
          <Message icon="Receipt" title={copy.pitch} body={copy.howTo}>
            {picker}
          </Message>
          <PastImports />
        </Screen>
      )}
    </ImportFlow>
  );
}
