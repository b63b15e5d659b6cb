import { memo, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { CORNERS, TOUCH_TARGET, type Colors } from '@/constants/theme';
import { themed, useColors } from '@/utils/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

type Kind = 'primary' | 'secondary' | 'plain' | 'danger';
const LABEL_COLORS: Record<Kind, keyof Colors> = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'textMuted',
  danger: 'danger',
};

interface Props extends TappableProps {
  label: string;
  kind?: Kind;
  icon?: IconName;
  isBusy?: boolean;
  grow?: boolean;
}

export const Button = memo(function Button({
  label,
  kind = 'primary',
  icon,
  isBusy,
  grow,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable
      aria-busy={isBusy}
      {...rest}
      style={[styles.button, styles[kind], grow && styles.grow]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[LABEL_COLORS[kind]]} />
      ) : (
        icon && <Icon name={icon} color={LABEL_COLORS[kind]} size={18} />
      )}
      <Text variant="control" color={LABEL_COLORS[kind]} centered>
        {label}
      </Text>
    </Tappable>
  );
});

export const RoundButton = memo(function RoundButton({
  label,
  icon,
  ...rest
}: TappableProps & { label: string; icon: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} {...rest} style={[styles.secondary, styles.round]}>
      <Icon name={icon} />
    </Tappable>
  );
});

const useStyles = themed((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CORNERS.row,
    maxWidth: '100%',
  },
  grow: { flexGrow: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.line },
  danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.line },
  plain: { minHeight: TOUCH_TARGET, paddingHorizontal: 10 },
  round: { width: TOUCH_TARGET, borderRadius: CORNERS.round, alignItems: 'center' },
}));
