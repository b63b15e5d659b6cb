import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { CORNERS, TOUCH_TARGET } from '@/constants/theme';
import { themed } from '@/utils/theme';
import { Column, Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Tone = 'accent' | 'regret';

/** A browser calls a toggled button pressed; a phone calls it selected. */
export function chosenState(isChosen: boolean | undefined): object {
  return { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isChosen };
}

interface ChipProps {
  label: string;
  emoji?: string;
  isChosen?: boolean;
  tone?: Tone;
  onPress: () => void;
}

export function Chip({
  label,
  emoji,
  isChosen,
  tone = 'accent',
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      {...chosenState(isChosen)}
      onPress={onPress}
      style={[styles.chip, isChosen && styles[tone]]}
    >
      <Text variant="label" color={isChosen ? 'onAccent' : 'text'} numberOfLines={1}>
        {emoji ? `${emoji} ${label}` : label}
      </Text>
    </Tappable>
  );
}

interface GroupProps<Value> {
  label: string;
  values: readonly Value[];
  names: Record<Value & string, string>;
  chosen: Value | null | undefined;
  tone?: Tone;
  onChoose: (value: Value) => void;
  children?: ReactNode;
}

export function ChipGroup<Value extends string>({
  label,
  values,
  names,
  chosen,
  tone,
  onChoose,
  children,
}: GroupProps<Value>): ReactElement {
  return (
    <Column gap={6} role="group" aria-label={label}>
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <Row wrap>
        {values.map((value) => (
          <Chip
            key={value}
            label={names[value]}
            tone={tone}
            isChosen={value === chosen}
            onPress={() => onChoose(value)}
          />
        ))}
        {children}
      </Row>
    </Column>
  );
}

const useStyles = themed((colors) => ({
  chip: {
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: 14,
    borderRadius: CORNERS.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  accent: { backgroundColor: colors.accent, borderColor: colors.accent },
  regret: { backgroundColor: colors.regret, borderColor: colors.regret },
}));
