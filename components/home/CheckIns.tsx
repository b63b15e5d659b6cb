import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Badge } from '@/components/ui/Marks';
import { Text } from '@/components/ui/Text';
import { challengesCopy as copy } from '@/constants/copy/goals';
import { checkIn } from '@/store/actions/challenges';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectChallenges } from '@/store/selectors/habits';

/** Here as well as on its tab, since a challenge is easy to fail by not opening that. */
export function CheckIns(): ReactElement[] {
  const dispatch = useAppDispatch();
  return useAppSelector(selectChallenges)
    .filter(({ standing }) => standing.status === 'active')
    .map(({ challenge: { id, title, durationDays }, standing }) => (
      <Card key={id} testID="home-check-in">
        <Row spread wrap>
          <Column gap={0} style={{ maxWidth: '100%' }}>
            <Text variant="strong">{title}</Text>
            <Text variant="caption" color="textMuted">
              {copy.progress(standing, durationDays)}
            </Text>
          </Column>
          {standing.checkedToday ? (
            <Badge label={copy.checked} tone="accent" />
          ) : (
            <Button
              kind="secondary"
              icon="Check"
              label={copy.checkIn}
              onPress={() => dispatch(checkIn(id))}
            />
          )}
        </Row>
      </Card>
    ));
}
