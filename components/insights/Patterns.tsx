import { useState, type ReactElement } from 'react';
import { LessonOrPause } from '@/components/shared/LessonOrPause';
import { Button } from '@/components/ui/Button';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Badge } from '@/components/ui/Marks';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { insightsCopy as copy } from '@/constants/copy/insights';
import { LESSONS } from '@/data/lessons';
import type { Period } from '@/rules/insights/facets';
import { whyNoPattern, type Pattern } from '@/rules/insights/patterns';
import type { Counts } from '@/rules/insights/tally';
import { totalsText } from '@/utils/format/prices';
import { opener, patternSentence } from './facetText';

const SHOWN_AT_FIRST = 3;

interface Context {
  overall: Counts;
  period: Period;
  currency: string;
}

function PatternCard({
  pattern,
  overall,
  period,
  currency,
}: Context & { pattern: Pattern }): ReactElement {
  const lesson = LESSONS.find(({ helpsWith }) => helpsWith.some((tag) => tag === pattern.value));
  return (
    <Card>
      <Tappable
        testID={`pattern-${pattern.kind}-${pattern.value}`}
        onPress={opener(pattern, period)}
      >
        <Column gap={6}>
          <Row spread wrap>
            <Text variant="overline" color="textMuted">
              {copy.patternKinds[pattern.kind]}
            </Text>
            <Badge
              label={pattern.isClear ? copy.clear : copy.early}
              tone={pattern.isClear ? 'regret' : 'textMuted'}
            />
          </Row>
          <Text variant="heading">{patternSentence(pattern, overall)}</Text>
          <Row spread>
            <Text color="textMuted">
              {copy.amountRegretted(totalsText(pattern.regretted, currency, ', '))}
            </Text>
            <Icon name="ChevronRight" size={18} />
          </Row>
        </Column>
      </Tappable>
      <LessonOrPause
        kind="secondary"
        lessonId={lesson?.id}
        label={lesson ? common.readLesson(lesson.title) : copy.pauseNextTime}
      />
    </Card>
  );
}

export function Patterns({
  patterns,
  ...context
}: Context & { patterns: Pattern[] }): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  if (patterns.length === 0) {
    return (
      <Card title={copy.noPatternTitle}>
        <Text color="textMuted">{copy.noPattern[whyNoPattern(context.overall)]}</Text>
      </Card>
    );
  }
  const shown = showsAll ? patterns : patterns.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <SectionTitle>{copy.patterns}</SectionTitle>
      {shown.map((pattern) => (
        <PatternCard key={pattern.kind + pattern.value} pattern={pattern} {...context} />
      ))}
      {shown.some(({ isClear }) => !isClear) && (
        <Text variant="caption" color="textMuted">
          {copy.earlyNote}
        </Text>
      )}
      {patterns.length > SHOWN_AT_FIRST && (
        <Button
          kind="plain"
          label={showsAll ? copy.showFewer : copy.showAll}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </>
  );
}
