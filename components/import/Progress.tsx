import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/Marks';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { importCopy as copy } from '@/constants/copy/imports';
import { SPACE } from '@/constants/theme';
import type { Import, Step } from './useImport';

const SHARES: Record<Step, number> = { opening: 0.15, reading: 0.4, comparing: 0.7, saving: 0.9 };

/** Shows the work under way in place of the button that starts it, and what went wrong above that. */
export function Progress({
  flow: { step, problem },
  children,
}: {
  flow: Import;
  children: ReactNode;
}): ReactElement {
  if (!step) {
    return (
      <>
        {problem && <Notice text={problem} />}
        {children}
      </>
    );
  }
  return (
    <Column gap={SPACE.tight} testID="import-progress" style={styles.progress}>
      <Text variant="caption" color="textMuted" role="status" centered>
        {copy.steps[step]}
      </Text>
      <ProgressBar share={SHARES[step]} label={copy.steps[step]} />
    </Column>
  );
}

const styles = StyleSheet.create({ progress: { minHeight: 48, justifyContent: 'center' } });
