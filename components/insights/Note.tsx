import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';

export function Note({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted">
      {children}
    </Text>
  );
}
