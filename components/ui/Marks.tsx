import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CORNERS } from '@/constants/theme';
import { themed } from '@/utils/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export type Tone = 'accent' | 'regret' | 'textMuted';

export function Badge({ label, tone = 'textMuted' }: { label: string; tone?: Tone }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </View>
  );
}

export function IconTile({
  icon,
  tone,
  size,
}: {
  icon: IconName;
  tone: Tone;
  size: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles[tone], { width: size, height: size }]}>
      <Icon name={icon} color={tone} size={size / 2} />
    </View>
  );
}

export function ProgressBar({
  share,
  label,
  isQuiet,
}: {
  share: number;
  label: string;
  isQuiet?: boolean;
}): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, isQuiet && styles.quiet, { width: `${percent}%` }]} />
    </View>
  );
}

/** A figure under its name. */
export function Stat({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column gap={0} grow accessible>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="subtitle">{value}</Text>
    </Column>
  );
}

const useStyles = themed((colors) => ({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: CORNERS.round,
    maxWidth: '100%',
  },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNERS.round },
  accent: { backgroundColor: colors.accentTint },
  regret: { backgroundColor: colors.regretTint },
  textMuted: { backgroundColor: colors.page },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.line, overflow: 'hidden' },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.accent },
  quiet: { backgroundColor: colors.bar },
}));
