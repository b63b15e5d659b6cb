import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { insightsCopy } from '@/constants/copy/insights';
import { useLazyCode } from '@/utils/lazyCode';
import { themed } from '@/utils/theme';
import { barsCode } from './barsCode';

export interface ChartBar {
  key: string;
  label: string;
  /** The figure written beside the bar. */
  figure: string;
  /** What a screen reader says for it. */
  reading: string;
  size: number;
  isMarked: boolean;
  /** Absent where there are no purchases to open. */
  onPress?: () => void;
}

const COLUMN_HEIGHT = 84;
const COLUMN_THICKNESS = 20;
const ROW_THICKNESS = 8;
/** Marks a pattern by shape as well as by colour. */
const MARK = '◆';

export function ColumnChart({ bars }: { bars: ChartBar[] }): ReactElement {
  const styles = useStyles();
  const { module } = useLazyCode(barsCode);
  const [width, setWidth] = useState(0);
  const slot = width / bars.length;
  return (
    <View
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
    >
      <View aria-hidden style={styles.canvas}>
        {module && width > 0 && (
          <module.Bars
            bars={bars}
            slot={slot}
            length={COLUMN_HEIGHT}
            thickness={COLUMN_THICKNESS}
            inset={(slot - COLUMN_THICKNESS) / 2}
          />
        )}
      </View>
      <Row gap={0} style={styles.columns}>
        {bars.map(({ key, label, figure, reading, isMarked, onPress }) => (
          <Tappable
            key={key}
            role={onPress ? 'button' : 'img'}
            aria-label={reading}
            onPress={onPress}
            style={styles.column}
          >
            <View style={styles.baseline} />
            <Text variant="tiny" color={isMarked ? 'regret' : 'text'}>
              {figure}
            </Text>
            <Text variant="tiny" color={isMarked ? 'regret' : 'textMuted'}>
              {label}
            </Text>
            {isMarked && (
              <Text variant="tiny" color="regret">
                {MARK}
              </Text>
            )}
          </Tappable>
        ))}
      </Row>
    </View>
  );
}

/** For long labels: each gets a whole line above its bar. The upright bars are turned on their side. */
export function RowChart({ bars }: { bars: ChartBar[] }): ReactElement {
  const styles = useStyles();
  const { module } = useLazyCode(barsCode);
  const [width, setWidth] = useState(0);
  const [slot, setSlot] = useState(0);
  const height = slot * bars.length;
  const turned = {
    left: (width - height) / 2,
    top: (height - width) / 2,
    transform: [{ rotate: '90deg' }],
  };
  return (
    <View
      style={styles.clipped}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
    >
      <View aria-hidden style={[styles.canvas, turned]}>
        {module && width > 0 && slot > 0 && (
          <module.Bars
            bars={bars}
            slot={slot}
            length={width}
            thickness={ROW_THICKNESS}
            inset={slot - ROW_THICKNESS - 6}
          />
        )}
      </View>
      {bars.map(({ key, label, figure, reading, isMarked, onPress }) => (
        // All rows take the height of the tallest, so the bars stay under their labels at any text size.
        <Tappable
          key={key}
          role={onPress ? 'button' : 'img'}
          aria-label={reading}
          onPress={onPress}
          style={[styles.row, slot > 0 && { minHeight: slot }]}
          onLayout={({ nativeEvent: { layout } }) =>
            setSlot((tallest) => Math.max(tallest, Math.round(layout.height)))
          }
        >
          <Row spread wrap gap={0}>
            <Text variant="label" color={isMarked ? 'regret' : 'text'}>
              {isMarked ? `${label} ${MARK} ${insightsCopy.pattern}` : label}
            </Text>
            <Text variant="label" color="textMuted">
              {figure}
            </Text>
          </Row>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  canvas: { position: 'absolute', pointerEvents: 'none' },
  clipped: { overflow: 'hidden' },
  columns: { alignItems: 'flex-start' },
  column: { flex: 1, alignItems: 'center', gap: 3 },
  baseline: {
    alignSelf: 'stretch',
    height: COLUMN_HEIGHT + 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  row: { paddingTop: 6, paddingBottom: 20, justifyContent: 'flex-end' },
}));
