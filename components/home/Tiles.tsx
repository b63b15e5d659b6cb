import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { homeCopy as copy } from '@/constants/copy/home';
import { useAppSelector } from '@/store/hooks';
import { selectStreak } from '@/store/selectors/streak';
import { themed } from '@/utils/theme';

interface TileProps {
  /** The one thing to do now: full width, in the colour of the main action. */
  leads?: boolean;
  icon: IconName;
  note: string;
  testID?: string;
  onPress: () => void;
  children: ReactNode;
}

function Tile({ leads, icon, note, children, ...card }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Card {...card} style={leads ? styles.lead : styles.half}>
      <Row spread>
        {children}
        <Icon name={icon} color={leads ? 'onAccent' : 'accent'} size={24} />
      </Row>
      <Text variant={leads ? 'body' : 'caption'} color={leads ? 'onAccent' : 'textMuted'}>
        {note}
      </Text>
    </Card>
  );
}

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
  const leads = count > 0;
  return (
    <Tile
      testID="home-unrated"
      leads={leads}
      icon={leads ? 'ChevronRight' : 'Check'}
      note={leads ? copy.rateNow : copy.nothingToRate}
      onPress={() => router.navigate('/review')}
    >
      <Count count={count} unit={copy.unrated} leads={leads} />
    </Tile>
  );
}

export function PauseTile({ leads }: { leads?: boolean }): ReactElement {
  return (
    <Tile
      aria-label={copy.pause}
      leads={leads}
      icon="Pause"
      note={copy.pauseNote}
      onPress={() => router.navigate('/pause')}
    >
      <Text variant={leads ? 'figure' : 'title'} color={leads ? 'onAccent' : 'accent'}>
        {copy.pause}
      </Text>
    </Tile>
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
  lead: { gap: 2, padding: 20, backgroundColor: colors.accent, borderColor: colors.accent },
  count: { flexShrink: 1, alignItems: 'baseline', rowGap: 0 },
}));
