import { useState, type ReactElement } from 'react';
import { facetName } from '@/components/shared/findingText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { insightsCopy as copy } from '@/constants/copy/insights';
import { monthStart, shiftMonths } from '@/rules/days';
import { mostRegretted, tallyOfMonth } from '@/rules/insights/tally';
import { useAppSelector } from '@/store/hooks';
import { selectAllTime } from '@/store/selectors/insights';
import { selectToday } from '@/store/selectors/records';
import { openEvidence } from '@/utils/evidenceAddress';
import { dotted } from '@/utils/format/dotted';
import { totalsText } from '@/utils/format/prices';
import { barsFor } from './chartBars';
import { ColumnChart } from './Charts';
import { Note } from './Note';
import type { PeriodFigures } from './usePeriodFigures';

const RANKED = 5;
const MONTHS = 6;

function Ranking({
  kind,
  tallies,
  span,
  currency,
}: PeriodFigures & { kind: 'category' | 'merchant' }): ReactElement | null {
  const ranked = mostRegretted(tallies, kind).slice(0, RANKED);
  if (ranked.length === 0) return null;
  return (
    <Card title={kind === 'category' ? copy.categories : copy.merchants}>
      {ranked.map((tally) => (
        <ListRow
          key={tally.value}
          label={facetName(tally)}
          note={dotted(copy.regrettedOf(tally), totalsText(tally.regretted, currency, ' + '))}
          onPress={() => openEvidence({ facet: tally, span })}
        />
      ))}
    </Card>
  );
}

function Months(): ReactElement {
  const allTime = useAppSelector(selectAllTime);
  const thisMonth = monthStart(useAppSelector(selectToday));
  const months = Array.from({ length: MONTHS }, (_, index) =>
    tallyOfMonth(allTime, shiftMonths(thisMonth, index + 1 - MONTHS).slice(0, 7)),
  );
  return (
    <Card title={copy.months}>
      <ColumnChart bars={barsFor(months)} />
      <Note>{copy.monthsNote}</Note>
    </Card>
  );
}

/** Plain totals, folded away so that the findings lead. */
export function MoreBreakdown(figures: PeriodFigures): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        icon={isOpen ? 'Minus' : 'Plus'}
        label={copy.more}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <>
          <Ranking kind="category" {...figures} />
          <Ranking kind="merchant" {...figures} />
          <Months />
        </>
      )}
    </>
  );
}
