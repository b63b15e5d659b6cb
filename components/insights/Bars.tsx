import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useColors } from '@/utils/theme';

interface Props {
  bars: { size: number; isMarked: boolean }[];
  /** The room each bar has across, and the length of the longest. */
  slot: number;
  length: number;
  thickness: number;
  /** From the start of a slot to its bar. */
  inset: number;
}

/** The library leaves this much above its tallest bar. */
const HEADROOM = 10;

/** Upright bars and nothing else: the labels are real text, laid out by the caller so none is cut. */
export function Bars({ bars, slot, length, thickness, inset }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.frame, { width: slot * bars.length, height: length }]}>
      <View style={{ marginTop: -HEADROOM, marginLeft: inset }}>
        <BarChart
          data={bars.map(({ size, isMarked }) => ({
            value: size,
            frontColor: isMarked ? colors.regret : colors.bar,
          }))}
          maxValue={Math.max(1, ...bars.map(({ size }) => size))}
          height={length}
          width={slot * bars.length}
          barWidth={thickness}
          spacing={slot - thickness}
          initialSpacing={0}
          endSpacing={0}
          barBorderRadius={4}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          yAxisExtraHeight={HEADROOM}
          hideAxesAndRules
          disableScroll
          disablePress
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
