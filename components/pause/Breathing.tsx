import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/Marks';
import { Text } from '@/components/ui/Text';
import { pauseCopy as copy } from '@/constants/copy/pause';
import { CORNERS } from '@/constants/theme';
import { BREATHING_SECONDS } from '@/rules/pauses';
import { themed } from '@/utils/theme';

const BREATH_SECONDS = 10;
const INHALE_SECONDS = 4;

/** Follows the clock and not its own ticks, so time spent in another app counts. */
export function Breathing({ since, onDone }: { since: number; onDone: () => void }): ReactElement {
  const styles = useStyles();
  const [elapsed, setElapsed] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => {
      const seconds = Math.max(0, Math.floor((Date.now() - since) / 1000));
      if (seconds >= BREATHING_SECONDS) onDone();
      else setElapsed(seconds);
    }, 250);
    return () => clearInterval(timer);
  }, [since, onDone]);
  const left = copy.secondsLeft(BREATHING_SECONDS - elapsed);
  return (
    <Column grow gap={20} style={styles.middle}>
      <View style={styles.circle}>
        <Text variant="title" color="accent" aria-live="polite">
          {elapsed % BREATH_SECONDS < INHALE_SECONDS ? copy.breatheIn : copy.breatheOut}
        </Text>
      </View>
      <ProgressBar label={left} share={elapsed / BREATHING_SECONDS} />
      <Text variant="strong" centered>
        {left}
      </Text>
      <Text color="textMuted" centered>
        {copy.breatheNote}
      </Text>
    </Column>
  );
}

const useStyles = themed((colors) => ({
  middle: { justifyContent: 'center', flexBasis: 'auto' },
  circle: {
    alignSelf: 'center',
    width: 240,
    height: 240,
    borderRadius: CORNERS.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
}));
