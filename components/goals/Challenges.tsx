import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Badge, ProgressBar } from '@/components/ui/Marks';
import { Question } from '@/components/ui/Question';
import { Text } from '@/components/ui/Text';
import { challengesCopy as copy } from '@/constants/copy/goals';
import { CHALLENGE_TEMPLATES, challengeTemplate } from '@/data/challenges';
import { abandonChallenge, checkIn, startChallenge } from '@/store/actions/challenges';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectChallenges, type ChallengeWithStanding } from '@/store/selectors/habits';
import { dotted } from '@/utils/format/dotted';

function ActiveChallenge({
  challenge: { id, title, templateId, durationDays },
  standing,
}: ChallengeWithStanding): ReactElement {
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Card title={title}>
      <Text color="textMuted">{challengeTemplate(templateId)?.description}</Text>
      <ProgressBar
        label={copy.checks(standing.checks, durationDays)}
        share={standing.checks / durationDays}
      />
      <Text variant="caption" color="textMuted">
        {copy.progress(standing, durationDays)}
      </Text>
      <Row wrap>
        <Button
          grow
          icon="Check"
          label={standing.checkedToday ? copy.checked : copy.checkIn}
          disabled={standing.checkedToday}
          onPress={() => dispatch(checkIn(id))}
        />
        <Button kind="plain" label={copy.abandon} onPress={() => setIsAsking(true)} />
      </Row>
      {isAsking && (
        <Question
          title={copy.abandonTitle}
          body={copy.abandonBody}
          confirm={copy.abandon}
          onConfirm={() => dispatch(abandonChallenge(id))}
          onClosed={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}

export function Challenges(): ReactElement {
  const dispatch = useAppDispatch();
  const all = useAppSelector(selectChallenges);
  const active = all.filter(({ standing }) => standing.status === 'active');
  const past = all.filter(({ standing }) => standing.status !== 'active');
  const offered = CHALLENGE_TEMPLATES.filter(
    ({ id }) => !active.some(({ challenge }) => challenge.templateId === id),
  );
  return (
    <>
      {active.length > 0 && <SectionTitle>{copy.active}</SectionTitle>}
      {active.map((entry) => (
        <ActiveChallenge key={entry.challenge.id} {...entry} />
      ))}
      <SectionTitle>{copy.templates}</SectionTitle>
      <Text variant="caption" color="textMuted">
        {copy.rule}
      </Text>
      {offered.map((template) => (
        <Card key={template.id}>
          <Row>
            <Column gap={0} grow>
              <Text variant="strong">{template.title}</Text>
              <Text variant="caption" color="textMuted">
                {dotted(copy.length(template.durationDays), template.description)}
              </Text>
            </Column>
            <Button
              kind="secondary"
              label={copy.start}
              aria-label={copy.startNamed(template.title)}
              onPress={() => dispatch(startChallenge(template))}
            />
          </Row>
        </Card>
      ))}
      {past.length > 0 && <SectionTitle>{copy.finished}</SectionTitle>}
      {past.map(({ challenge, standing }) => (
        <Card key={challenge.id} title={challenge.title}>
          <Row spread wrap>
            <Text variant="caption" color="textMuted">
              {copy.checks(standing.checks, challenge.durationDays)}
            </Text>
            <Badge
              label={copy.statuses[standing.status]}
              tone={standing.status === 'completed' ? 'accent' : 'textMuted'}
            />
          </Row>
        </Card>
      ))}
    </>
  );
}
