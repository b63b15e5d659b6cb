import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CategoryTile } from '@/components/ui/CategoryTile';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Badge, IconTile } from '@/components/ui/Marks';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { findingsCopy as copy } from '@/constants/copy/findings';
import { SPACE, TEXT_STEPS } from '@/constants/theme';
import type { DaySpan } from '@/rules/days';
import type { FacetKind } from '@/rules/insights/facets';
import type { Finding } from '@/rules/insights/findings';
import { categoryOf, type Tally } from '@/rules/insights/tally';
import { useAppSelector } from '@/store/hooks';
import { selectCurrency } from '@/store/selectors/settings';
import { openEvidence } from '@/utils/evidenceAddress';
import { totalsText } from '@/utils/format/prices';
import { findingContrast, findingLabel, findingSentence } from './findingText';

const TILE_SIZE = 40;
const ICONS: Partial<Record<FacetKind, IconName>> = {
  window: 'Clock',
  mood: 'Heart',
  trigger: 'Bell',
};

export function FacetTile({ tally }: { tally: Tally }): ReactElement {
  const category = categoryOf(tally);
  if (category) return <CategoryTile category={category} size={TILE_SIZE} />;
  return <IconTile icon={ICONS[tally.kind] ?? 'Calendar'} tone="regret" size={TILE_SIZE} />;
}

interface Props {
  finding: Finding;
  /** The period that it was found in, if not all time. */
  span?: DaySpan;
  testID?: string;
}

/** A finding's counts, label and money. It opens the purchases behind them. */
export function FindingSummary({ finding, span, testID }: Props): ReactElement {
  const currency = useAppSelector(selectCurrency);
  return (
    <Tappable
      testID={testID}
      onPress={() => openEvidence({ facet: finding, span })}
      style={styles.summary}
    >
      <Row gap={SPACE.gap}>
        <FacetTile tally={finding} />
        <Column gap={2} grow>
          <Text variant="heading" maxFontSizeMultiplier={TEXT_STEPS.control.cap}>
            {findingSentence(finding)}
          </Text>
          <Text variant="caption" color="textMuted">
            {findingContrast(finding)}
          </Text>
        </Column>
      </Row>
      <Row spread wrap>
        <Badge label={findingLabel(finding)} tone={finding.isClear ? 'regret' : 'textMuted'} />
        <Row gap={6} wrap style={styles.money}>
          <Text variant="amount">{totalsText(finding.regretted, currency)}</Text>
          <Text variant="caption" color="textMuted">
            {copy.regretted}
          </Text>
          <Icon name="ChevronRight" size={18} />
        </Row>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.tight },
  money: { maxWidth: '100%' },
});
