import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { facetName, percentText } from '@/components/shared/findingText';
import { PurchaseList } from '@/components/shared/PurchaseList';
import { Column } from '@/components/ui/Layout';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { Switcher } from '@/components/ui/Switcher';
import { Text } from '@/components/ui/Text';
import { evidenceCopy as copy, insightsCopy } from '@/constants/copy/insights';
import { localDay } from '@/rules/days';
import { isTag } from '@/rules/insights/facets';
import { purchasesIn, summaryOf, type Scope } from '@/rules/insights/scope';
import type { ShownPurchase } from '@/rules/merchants/shown';
import type { Totals } from '@/rules/money';
import { useAppSelector } from '@/store/hooks';
import { selectPurchases } from '@/store/selectors/purchases';
import { selectToday } from '@/store/selectors/records';
import { selectCurrency } from '@/store/selectors/settings';
import type { Day } from '@/types/values';
import { scopeAt } from '@/utils/evidenceAddress';
import { dateText, spanText } from '@/utils/format/dates';
import { dotted } from '@/utils/format/dotted';
import { totalsText } from '@/utils/format/prices';

const LISTS = ['rated', 'unrated', 'others'] as const;
type ListName = (typeof LISTS)[number];

function whenText({ facet, span, side }: Scope, today: Day): string | undefined {
  if (side) return (side.isSince ? copy.since : copy.before)(dateText(localDay(side.of), today));
  if (span) return spanText(span, today);
  return facet?.kind === 'month' ? undefined : insightsCopy.periods.all;
}

/** Counted afresh from the list under it, so that it checks the figure that led here. */
function Recount({
  purchases,
  areTagged,
}: {
  purchases: readonly ShownPurchase[];
  areTagged: boolean;
}): ReactElement {
  const currency = useAppSelector(selectCurrency);
  const summary = useMemo(() => summaryOf(purchases), [purchases]);
  const money = (totals: Totals): string => totalsText(totals, currency, ' + ');
  return (
    <Column testID="evidence-summary" gap={2}>
      <Text variant="control">
        {areTagged
          ? insightsCopy.regrets(summary.regrets)
          : dotted(copy.counts(summary), summary.rated > 0 && percentText(summary))}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {dotted(
          insightsCopy.amountRegretted(money(summary.regretted)),
          summary.worthIt > 0 && copy.wellSpent(money(summary.wellSpent)),
          !areTagged && copy.spent(money(summary.spent)),
        )}
      </Text>
    </Column>
  );
}

/** The purchases behind a figure, and those that it left out or was set against. */
export function EvidenceScreen(): ReactElement {
  const params = useLocalSearchParams<Record<string, string>>();
  const purchases = useAppSelector(selectPurchases);
  const today = useAppSelector(selectToday);
  // Read once, so that the title stays when the last purchase is edited out of it.
  const [scope] = useState(() => scopeAt(params, purchases));
  const [chosen, setChosen] = useState<ListName>();
  const lists = useMemo(() => {
    const { own, others } = purchasesIn(scope ? purchases : [], scope ?? {});
    const isRated = ({ rating }: ShownPurchase): boolean => rating !== 'unrated';
    const unrated = own.filter((purchase) => !isRated(purchase));
    return { own, rated: own.filter(isRated), unrated, others: others.filter(isRated) };
  }, [purchases, scope]);

  const offered = LISTS.filter((name) => name === 'rated' || lists[name].length > 0);
  const first = lists.rated.length === 0 && lists.unrated.length > 0 ? 'unrated' : 'rated';
  const shown = offered.find((name) => name === chosen) ?? first;
  const counted = shown === 'others' ? lists.others : lists.own;
  const facet = scope?.facet;
  return (
    <Screen
      kind="page"
      isFixed
      title={
        (facet && facetName({ ...facet, name: lists.own[0]?.merchantName ?? '' })) || copy.title
      }
      overline={scope && whenText(scope, today)}
    >
      {offered.length > 1 && (
        <Switcher
          label={copy.lists}
          values={offered}
          names={{
            rated: copy.rated(lists.rated.length),
            unrated: insightsCopy.unrated(lists.unrated.length),
            others: copy.others(lists.others.length),
          }}
          chosen={shown}
          onChoose={setChosen}
        />
      )}
      {counted.length > 0 && <Recount purchases={counted} areTagged={isTag(facet?.kind)} />}
      <PurchaseList
        purchases={lists[shown]}
        empty={<Message icon="Receipt" title={copy.emptyTitle} body={copy.emptyBody} />}
      />
    </Screen>
  );
}
