import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { VERDICT_LOOKS } from '@/components/shared/verdicts';
import { Card } from '@/components/ui/Card';
import { CategoryTile } from '@/components/ui/CategoryTile';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { IconTile } from '@/components/ui/Marks';
import { Text } from '@/components/ui/Text';
import { RATING_NAMES } from '@/constants/copy/common';
import { signInCopy } from '@/constants/copy/signIn';
import { CORNERS, SPACE } from '@/constants/theme';
import { priceText } from '@/utils/format/prices';
import { deviceCurrency } from '@/utils/platform/locale';
import { themed } from '@/utils/theme';

const copy = signInCopy.example;
const PRICE_MINOR = 4800;
/** Below this height, a larger card would push the form off the screen. */
const ROOMY_FROM = 700;
/** It is a picture, whose words are in its label. */
const FIXED_SIZE = { maxFontSizeMultiplier: 1, centered: true };

function Way({ verdict }: { verdict: 'regret' | 'worth_it' }): ReactElement {
  const styles = useStyles();
  const { icon, tone } = VERDICT_LOOKS[verdict];
  return (
    <Column gap={4} style={styles.way}>
      <IconTile icon={icon} tone={tone} size={40} />
      <Text variant="label" color={tone} {...FIXED_SIZE}>
        {RATING_NAMES[verdict]}
      </Text>
      <View style={verdict === 'worth_it' && styles.mirrored}>
        <Icon name="ArrowLeft" color={tone} size={18} />
      </View>
    </Column>
  );
}

/** A card on its way to "worth it", between the two ways it can go. */
export function ExampleCard(): ReactElement {
  const styles = useStyles();
  const isRoomy = useWindowDimensions().height >= ROOMY_FROM;
  return (
    <Row accessible role="img" aria-label={copy.description} spread style={styles.table}>
      <Way verdict="regret" />
      <View style={styles.pile}>
        <View style={styles.behind} />
        <Card style={[styles.top, isRoomy && styles.roomy]}>
          <CategoryTile category="clothing" size={isRoomy ? 56 : 40} />
          <Text variant="amount" {...FIXED_SIZE}>
            {copy.merchant}
          </Text>
          <Text variant="title" {...FIXED_SIZE}>
            {priceText({ amountMinor: PRICE_MINOR, currency: deviceCurrency() })}
          </Text>
          <Text variant="overline" color="textMuted" {...FIXED_SIZE}>
            {copy.mark}
          </Text>
        </Card>
      </View>
      <Way verdict="worth_it" />
    </Row>
  );
}

const useStyles = themed((colors) => ({
  table: { flexGrow: 1, paddingVertical: SPACE.tight },
  way: { width: 56, alignItems: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
  pile: { width: '52%' },
  behind: {
    position: 'absolute',
    inset: 0,
    borderRadius: CORNERS.card,
    backgroundColor: colors.regretTint,
    transform: [{ rotate: '-6deg' }, { translateX: -6 }],
  },
  top: {
    alignItems: 'center',
    gap: 2,
    borderColor: colors.accent,
    transform: [{ rotate: '4deg' }, { translateX: 2 }],
  },
  roomy: { gap: SPACE.gap, paddingVertical: 36 },
}));
