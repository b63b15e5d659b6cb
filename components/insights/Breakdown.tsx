import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { insightsCopy as copy } from '@/constants/copy/insights';
import { weekdaysFrom } from '@/rules/days';
import { sumOf } from '@/rules/insights/counts';
import { WINDOWS } from '@/rules/insights/facets';
import { mostRegretted, tallyOf } from '@/rules/insights/tally';
import { firstWeekday } from '@/utils/platform/locale';
import { barsFor } from './chartBars';
import { ColumnChart, RowChart } from './Charts';
import { Note } from './Note';
import type { PeriodFigures } from './usePeriodFigures';

function TagCard({ kind, ...figures }: PeriodFigures & { kind: 'mood' | 'trigger' }): ReactElement {
  const tags = mostRegretted(figures.tallies, kind);
  const { regrets } = figures.tallies.overall;
  return (
    <Card title={kind === 'mood' ? copy.moods : copy.triggers}>
      {tags.length > 0 && <RowChart bars={barsFor(tags, figures)} />}
      <Note>
        {regrets === 0 ? copy.noRegrets : copy.tagCoverage(kind, sumOf(tags).regrets, regrets)}
      </Note>
    </Card>
  );
}

/** The charts of triggers, moods, weekdays and hours. */
export function Breakdown(figures: PeriodFigures): ReactElement {
  const { tallies } = figures;
  const weekdays = weekdaysFrom(firstWeekday()).map((day) => tallyOf(tallies, 'weekday', `${day}`));
  const windows = WINDOWS.flatMap((hour) => tallies.groups.window.get(hour) ?? []);
  return (
    <>
      <TagCard kind="trigger" {...figures} />
      <TagCard kind="mood" {...figures} />
      <Card title={copy.weekdays}>
        <ColumnChart bars={barsFor(weekdays, figures)} />
        <Note>{copy.weekdayCoverage(sumOf(weekdays).rated, tallies.overall.rated)}</Note>
      </Card>
      <Card title={copy.windows}>
        {windows.length > 0 && <RowChart bars={barsFor(windows, figures)} />}
        <Note>{copy.timeCoverage(sumOf(windows).rated, tallies.overall.rated)}</Note>
      </Card>
    </>
  );
}
