import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FacetTile } from '@/components/shared/FindingSummary';
import { facetName } from '@/components/shared/findingText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { findingsCopy as copy } from '@/constants/copy/findings';
import { SPACE } from '@/constants/theme';
import { gladOf } from '@/rules/insights/glad';
import { openEvidence } from '@/utils/evidenceAddress';
import { totalsText } from '@/utils/format/prices';
import { Note } from './Note';
import type { PeriodFigures } from './usePeriodFigures';

export function GladCard({
  tallies,
  findings,
  span,
  currency,
}: PeriodFigures): ReactElement | null {
  const glad = gladOf(tallies, findings);
  if (glad.length === 0) return null;
  return (
    <Card testID="worth-it" title={copy.gladTitle}>
      {glad.map((tally) => (
        <Tappable
          key={tally.kind + tally.value}
          onPress={() => openEvidence({ facet: tally, span })}
        >
          <Row gap={SPACE.gap}>
            <FacetTile tally={tally} />
            <Row grow spread wrap gap={0}>
              <Column gap={0} style={styles.words}>
                <Text variant="strong" numberOfLines={2}>
                  {facetName(tally)}
                </Text>
                <Note>{copy.gladCounts(tally.worthIt, tally.rated)}</Note>
              </Column>
              <Text variant="amount" color="accent">
                {totalsText(tally.wellSpent, currency)}
              </Text>
            </Row>
          </Row>
        </Tappable>
      ))}
      <Note>{copy.gladNote}</Note>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { maxWidth: '100%', paddingEnd: SPACE.tight } });
