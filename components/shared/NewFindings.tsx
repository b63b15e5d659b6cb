import { useMemo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { findingsCopy as copy } from '@/constants/copy/findings';
import { CORNERS, SPACE } from '@/constants/theme';
import { newsFrom } from '@/rules/insights/findings';
import { useAppSelector } from '@/store/hooks';
import { selectAllTime } from '@/store/selectors/insights';
import { selectPurchase } from '@/store/selectors/purchases';
import { openEvidence } from '@/utils/evidenceAddress';
import { themed } from '@/utils/theme';
import { useAfterPaint } from '@/utils/useAfterPaint';
import { findingLabel, findingSentence } from './findingText';

/** Says so when rating these purchases has brought a finding, or made one clear. */
export function NewFindings({
  purchaseIds,
}: {
  purchaseIds: readonly string[];
}): ReactElement | null {
  const styles = useStyles();
  // The swipe that ends a round does not wait for this.
  const hasPainted = useAfterPaint(true, false);
  const allTime = useAppSelector((state) => hasPainted && selectAllTime(state));
  const justRated = useAppSelector(
    (state) => purchaseIds.flatMap((id) => selectPurchase(state, id) ?? []),
    shallowEqual,
  );
  const [strongest, ...more] = useMemo(
    () => (allTime ? newsFrom(allTime, justRated) : []),
    [allTime, justRated],
  );
  if (!strongest) return null;
  const { finding, wasEarlySign } = strongest;
  return (
    <Tappable
      testID="new-finding"
      onPress={() => openEvidence({ facet: finding })}
      style={styles.block}
    >
      <Column gap={0} grow>
        <Text variant="label" color="regret">
          {wasEarlySign ? copy.hasBecomeClear : copy.isNew(findingLabel(finding))}
        </Text>
        <Text variant="control">{findingSentence(finding)}</Text>
        {more.length > 0 && (
          <Text variant="caption" color="textMuted">
            {copy.andMore(more.length)}
          </Text>
        )}
      </Column>
      <Icon name="ChevronRight" size={18} />
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.tight,
    borderRadius: CORNERS.row,
    backgroundColor: colors.regretTint,
  },
}));
