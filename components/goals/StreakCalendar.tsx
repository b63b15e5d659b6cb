import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { RoundButton } from '@/components/ui/Button';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Stat } from '@/components/ui/Marks';
import { Text } from '@/components/ui/Text';
import { streakCopy as copy } from '@/constants/copy/goals';
import { CORNERS } from '@/constants/theme';
import {
  daysBetween,
  isoWeekday,
  monthStart,
  shiftDays,
  shiftMonths,
  weekdaysFrom,
} from '@/rules/days';
import { useAppSelector } from '@/store/hooks';
import { selectActiveDays, selectStreak } from '@/store/selectors/streak';
import { selectToday } from '@/store/selectors/records';
import { monthAndYear, weekdayName } from '@/utils/format/dates';
import { firstWeekday } from '@/utils/platform/locale';
import { themed } from '@/utils/theme';

export function StreakCalendar(): ReactElement {
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const streak = useAppSelector(selectStreak);
  const activeDays = new Set(useAppSelector(selectActiveDays));
  const [monthsBack, setMonthsBack] = useState(0);
  const first = shiftMonths(monthStart(today), -monthsBack);
  const days = Array.from({ length: daysBetween(first, shiftMonths(first, 1)) }, (_, offset) =>
    shiftDays(first, offset),
  );
  const weekdays = weekdaysFrom(firstWeekday());
  const reading = copy.reading(
    monthAndYear(first),
    days.flatMap((day, offset) => (activeDays.has(day) ? offset + 1 : [])),
  );
  return (
    <>
      <SectionTitle>{copy.title}</SectionTitle>
      <Card>
        <Row>
          <Stat label={copy.current} value={copy.days(streak.current)} />
          <Stat label={copy.longest} value={copy.days(streak.longest)} />
        </Row>
        <Row spread>
          <RoundButton
            icon="ChevronLeft"
            label={copy.previousMonth}
            onPress={() => setMonthsBack(monthsBack + 1)}
          />
          <Text variant="control">{monthAndYear(first)}</Text>
          <RoundButton
            icon="ChevronRight"
            label={copy.nextMonth}
            disabled={monthsBack === 0}
            onPress={() => setMonthsBack(monthsBack - 1)}
          />
        </Row>
        <Row gap={0} wrap accessible role="img" aria-label={reading}>
          {weekdays.map((weekday) => (
            <View key={weekday} style={styles.cell}>
              <Text variant="tiny" color="textMuted">
                {weekdayName(weekday).slice(0, 2)}
              </Text>
            </View>
          ))}
          {weekdays.slice(0, weekdays.indexOf(isoWeekday(first))).map((weekday) => (
            <View key={weekday} style={styles.cell} />
          ))}
          {days.map((day, offset) => (
            <View key={day} style={styles.cell}>
              <View
                style={[
                  styles.day,
                  day === today && styles.today,
                  activeDays.has(day) && styles.active,
                ]}
              >
                <Text variant="label" color={activeDays.has(day) ? 'onAccent' : 'textMuted'}>
                  {offset + 1}
                </Text>
              </View>
            </View>
          ))}
        </Row>
        <Text variant="caption" color="textMuted">
          {copy.rule}
        </Text>
      </Card>
    </>
  );
}

const useStyles = themed((colors) => ({
  cell: { width: '14.28%', alignItems: 'center', paddingVertical: 2 },
  day: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.round,
  },
  today: { borderWidth: 1, borderColor: colors.accent },
  active: { backgroundColor: colors.accent },
}));
