import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { importCopy } from '@/constants/copy/imports';

export function ImportButton({ kind }: { kind?: 'primary' | 'secondary' | 'plain' }): ReactElement {
  return (
    <Button
      kind={kind}
      icon="FileUp"
      label={importCopy.title}
      onPress={() => router.navigate('/import')}
    />
  );
}
