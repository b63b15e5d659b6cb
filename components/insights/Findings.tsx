import { memo, useMemo, useState, type ReactElement } from 'react';
import { FacetTile, FindingSummary } from '@/components/shared/FindingSummary';
import { facetName } from '@/components/shared/findingText';
import { Button } from '@/components/ui/Button';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { findingsCopy as copy, stepsCopy } from '@/constants/copy/findings';
import { SPACE } from '@/constants/theme';
import { spanOf, type Period } from '@/rules/insights/facets';
import { whyNoFinding, type Finding } from '@/rules/insights/findings';
import { stepFor } from '@/rules/insights/steps';
import { useAppSelector } from '@/store/hooks';
import {
  selectFindings,
  selectLeadingFindings,
  selectStepContext,
  selectStepsBeyond,
  selectTallies,
} from '@/store/selectors/insights';
import { Note } from './Note';
import { Step } from './Step';

const FindingCard = memo(function FindingCard({
  finding,
  period,
}: {
  finding: Finding;
  period: Period;
}): ReactElement {
  const context = useAppSelector(selectStepContext);
  const step = useMemo(() => stepFor(finding, context), [finding, context]);
  const { kind, value } = finding;
  const isPlace = kind === 'merchant' || kind === 'category';
  return (
    <Card>
      <FindingSummary
        testID={isPlace ? `finding-${kind}` : `pattern-${kind}-${value}`}
        finding={finding}
        span={spanOf(period, context.today)}
      />
      <Step tally={finding} step={step} />
    </Card>
  );
});

export const Findings = memo(function Findings({ period }: { period: Period }): ReactElement {
  const { overall } = useAppSelector((state) => selectTallies(state, period));
  const all = useAppSelector((state) => selectFindings(state, period));
  const leading = useAppSelector((state) => selectLeadingFindings(state, period));
  const [showsAll, setShowsAll] = useState(false);
  if (all.length === 0) {
    return (
      <Card title={copy.noneTitle}>
        <Text color="textMuted">{copy.none[whyNoFinding(overall)]}</Text>
      </Card>
    );
  }
  // The rest open below the leading ones, so that nothing moves under the reader.
  const rest = all.filter((finding) => !leading.includes(finding));
  const shown = showsAll ? [...leading, ...rest] : leading;
  return (
    <>
      {shown.map((finding) => (
        <FindingCard key={finding.kind + finding.value} finding={finding} period={period} />
      ))}
      {shown.some(({ isClear }) => !isClear) && <Note>{copy.earlyNote}</Note>}
      {rest.length > 0 && (
        <Button
          kind="secondary"
          label={showsAll ? copy.showFewer : copy.showAll}
          aria-expanded={showsAll}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </>
  );
});

/** Steps whose finding is gone, which is often the best news on the page. */
export function StepsBeyond({ period }: { period: Period }): ReactElement | null {
  const steps = useAppSelector((state) => selectStepsBeyond(state, period));
  if (steps.length === 0) return null;
  return (
    <>
      <SectionTitle>{stepsCopy.beyond}</SectionTitle>
      {steps.map(({ tally, step }) => (
        <Card key={tally.kind + tally.value}>
          <Row gap={SPACE.gap}>
            <FacetTile tally={tally} />
            <Text variant="heading">{facetName(tally)}</Text>
          </Row>
          <Step tally={tally} step={step} />
        </Card>
      ))}
    </>
  );
}
