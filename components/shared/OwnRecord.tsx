import { memo, useMemo, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { findingsCopy as copy } from '@/constants/copy/findings';
import { SPACE } from '@/constants/theme';
import { ITEM_WORDS } from '@/data/itemWords';
import { localTime } from '@/rules/days';
import { findingsAbout, type Urge } from '@/rules/insights/ownRecord';
import { useAppSelector } from '@/store/hooks';
import { selectAllTimeFindings } from '@/store/selectors/insights';
import { selectNow } from '@/store/selectors/records';
import { FindingSummary } from './FindingSummary';

/** What the user's ratings say of this item and this hour. Nothing, if they say nothing. */
export const OwnRecord = memo(function OwnRecord({
  item,
  link,
}: Omit<Urge, 'time'>): ReactElement | null {
  const all = useAppSelector(selectAllTimeFindings);
  const time = localTime(useAppSelector(selectNow));
  const findings = useMemo(
    () => findingsAbout({ item, link, time }, all, ITEM_WORDS),
    [item, link, time, all],
  );
  if (findings.length === 0) return null;
  return (
    <Card testID="own-record">
      <Text variant="overline" color="textMuted" role="heading" aria-level={2}>
        {copy.ownRecord}
      </Text>
      <Column gap={SPACE.inCard}>
        {findings.map((finding) => (
          <FindingSummary key={finding.kind} finding={finding} />
        ))}
      </Column>
    </Card>
  );
});
