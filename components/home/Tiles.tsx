import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { homeCopy as copy } from '@/constants/copy/home';
import { useAppSelector } from '@/store/hooks';
import { selectStreak } from '@/store/selectors/streak';
import { themed } from '@/utils/theme';

function Count({
  count,
  unit,
  leads,
}: {
  count: number;
  unit: string;
  leads?: boolean;
}): ReactElement {
  const color = leads ? 'onAccent' : 'text';
  return (
    <Row wrap style={useStyles().count}>
      <Text variant={leads ? 'figure' : 'title'} color={color}>
        {count}
      </Text>
      <Text variant={leads ? 'heading' : 'control'} color={color}>
        {unit}
      </Text>
    </Row>
  );
}

export function ToRateTile({ count }: { count: number }): ReactElement {
  const styles = useStyles();
  const leads = count > 0;
  return (
    <Card
      testID="home-unrated"
      style={leads ? styles.lead : styles.half}
      onPress={() => router.navigate('/review')}
    >
      <Row spread>
        <Count count={count} unit={copy.unrated} leads={leads} />
        <Icon
          name={leads ? 'ChevronRight' : 'Check'}
          color={leads ? 'onAccent' : 'accent'}
          size={24}
        />
      </Row>
      <Text variant={leads ? 'body' : 'caption'} color={leads ? 'onAccent' : 'textMuted'}>
        {leads ? copy.rateNow : copy.nothingToRate}
      </Text>
    </Card>
  );
}

/** It holds the one word, so that it can be pressed by voice under that name. */
export function PauseTile({ leads }: { leads?: boolean }): ReactElement {
  const styles = useStyles();
  const color = leads ? 'onAccent' : 'accent';
  return (
    <Card
      style={[leads ? styles.lead : styles.tinted, styles.centred]}
      onPress={() => router.navigate('/pause')}
    >
      <Row>
        <Icon name="Pause" color={color} size={24} />
        <Text variant={leads ? 'figure' : 'title'} color={color}>
          {copy.pause}
        </Text>
      </Row>
    </Card>
  );
}

export function StreakTile(): ReactElement {
  const streak = useAppSelector(selectStreak);
  return (
    <Card style={useStyles().half}>
      <Column testID="home-streak" accessible>
        <Count count={streak.current} unit={copy.streakUnit} />
      </Column>
      <Text variant="caption" color="textMuted">
        {copy.streakNote(streak)}
      </Text>
    </Card>
  );
}

const useStyles = themed((colors) => ({
  half: { flex: 1, gap: 2 },
  tinted: { flex: 1, backgroundColor: colors.accentTint },
  centred: { alignItems: 'center', justifyContent: 'center' },
  /** The one thing to do now: full width, in the colour of the main action. */
  lead: { gap: 2, padding: 20, backgroundColor: colors.accent, borderColor: colors.accent },
  count: { flexShrink: 1, alignItems: 'baseline', rowGap: 0 },
}));
