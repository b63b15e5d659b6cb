import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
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

/** A screen reader gets the whole reading in place of the short labels. */
function BarButton({
  reading,
  children,
  ...rest
}: TappableProps & { reading: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      {...rest}
      aria-disabled={!rest.onPress}
      aria-label={Platform.OS === 'web' ? undefined : reading}
    >
      <View aria-hidden style={styles.labels}>
        {children}
      </View>
      {Platform.OS === 'web' && <Text style={styles.unseen}>{reading}</Text>}
    </Tappable>
  );
}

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
          <BarButton key={key} reading={reading} onPress={onPress} style={styles.column}>
            <View style={styles.baseline} />
            <Text centered variant="tiny" color={isMarked ? 'regret' : 'text'}>
              {figure}
            </Text>
            <Text centered variant="tiny" color={isMarked ? 'regret' : 'textMuted'}>
              {label}
            </Text>
            {isMarked && (
              <Text centered variant="tiny" color="regret">
                {MARK}
              </Text>
            )}
          </BarButton>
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
        <BarButton
          key={key}
          reading={reading}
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
        </BarButton>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  canvas: { position: 'absolute', pointerEvents: 'none' },
  clipped: { overflow: 'hidden' },
  columns: { alignItems: 'flex-start' },
  column: { flex: 1 },
  labels: { gap: 3 },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
  baseline: {
    height: COLUMN_HEIGHT + 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  row: { paddingTop: 6, paddingBottom: 20, justifyContent: 'flex-end' },
}));
