import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/utils/theme';
import { usePressGuard } from './GuardedView';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A labelled switch. */
export function Toggle({ label, isOn, disabled, onChange }: Props): ReactElement {
  const colors = useColors();
  const guard = usePressGuard();
  return (
    <Row spread style={styles.row}>
      <Text variant="strong">{label}</Text>
      <Switch
        aria-label={label}
        value={isOn}
        disabled={disabled}
        trackColor={{ true: colors.accent, false: colors.bar }}
        onValueChange={(value) => {
          if (guard.admitsPress()) onChange(value);
        }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET } });
