import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CORNERS } from '@/constants/theme';
import { themed } from '@/utils/theme';
import { chosenState } from './Chips';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value extends string> {
  label: string;
  values: readonly Value[];
  names: Record<Value, string>;
  chosen: Value;
  onChoose: (value: Value) => void;
}

export function Switcher<Value extends string>({
  label,
  values,
  names,
  chosen,
  onChoose,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.track}>
      {values.map((value) => (
        <Tappable
          key={value}
          {...chosenState(value === chosen)}
          onPress={() => onChoose(value)}
          style={[styles.option, value === chosen && styles.thumb]}
        >
          <Text variant="label" color={value === chosen ? 'text' : 'textMuted'} centered>
            {names[value]}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: CORNERS.row + 3,
    backgroundColor: colors.line,
  },
  option: { flexGrow: 1, paddingHorizontal: 6, borderRadius: CORNERS.row },
  thumb: { backgroundColor: colors.surface },
}));
