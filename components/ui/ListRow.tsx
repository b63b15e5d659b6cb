import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  note?: string;
  value?: string;
  icon?: IconName;
  isDanger?: boolean;
  onPress: () => void;
}

export function ListRow({ label, note, value, icon, isDanger, onPress }: Props): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {icon && <Icon name={icon} />}
      <Column gap={0} grow>
        <Text variant="strong" color={isDanger ? 'danger' : 'text'}>
          {label}
        </Text>
        {note && (
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        )}
      </Column>
      {value && (
        <Text variant="label" color="textMuted">
          {value}
        </Text>
      )}
      <Icon name="ChevronRight" size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
});
