import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { common } from '@/constants/copy/common';
import { SPACE } from '@/constants/theme';
import { useColors } from '@/utils/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  children?: ReactNode;
}

/** An empty or error state. Its children say what to do next. */
export function Message({ icon, title, body, children }: Props): ReactElement {
  return (
    <Column style={styles.message}>
      <Column gap={6} style={styles.words}>
        <Icon name={icon} size={28} />
        <Text variant="heading" role="heading" aria-level={2} centered>
          {title}
        </Text>
        <Text color="textMuted" centered>
          {body}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

export function Spinner({ label = common.loading }: { label?: string }): ReactElement {
  return (
    <ActivityIndicator aria-label={label} color={useColors().textMuted} style={styles.message} />
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: SPACE.gap },
  words: { alignItems: 'center' },
});
