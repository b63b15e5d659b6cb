import { facetName, percentText } from '@/components/shared/findingText';
import { insightsCopy as copy } from '@/constants/copy/insights';
import type { DaySpan } from '@/rules/days';
import { regretPercent } from '@/rules/insights/counts';
import { isSameFacet, isTag } from '@/rules/insights/facets';
import type { Finding } from '@/rules/insights/findings';
import type { Tally } from '@/rules/insights/tally';
import { openEvidence } from '@/utils/evidenceAddress';
import { dotted } from '@/utils/format/dotted';
import type { ChartBar } from './Charts';

function measure(tally: Tally): Pick<ChartBar, 'size' | 'figure' | 'reading'> {
  const { kind, rated, regrets } = tally;
  if (isTag(kind)) return { size: regrets, figure: `${regrets}`, reading: copy.regrets(regrets) };
  const percent = percentText(tally);
  return {
    size: regretPercent(tally) ?? 0,
    figure: dotted(kind === 'window' && copy.ofRated(regrets, rated), percent),
    reading: rated === 0 ? copy.noRatings : `${copy.regrettedOf(tally)}, ${percent}`,
  };
}

/** A mood's or trigger's bar is its regrets, and any other's is its regret rate. */
export function barsFor(
  tallies: readonly Tally[],
  { findings, span }: { findings?: readonly Finding[]; span?: DaySpan } = {},
): ChartBar[] {
  return tallies.map((tally) => {
    const name = facetName(tally);
    const { reading, ...measured } = measure(tally);
    const isMarked = findings?.some((finding) => isSameFacet(finding, tally)) ?? false;
    return {
      ...measured,
      key: tally.value,
      label: tally.kind === 'weekday' || tally.kind === 'month' ? name.slice(0, 3) : name,
      reading: dotted(`${name}: ${reading}`, isMarked && copy.pattern),
      isMarked,
      onPress: tally.rated > 0 ? () => openEvidence({ facet: tally, span }) : undefined,
    };
  });
}
