import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LineChart } from 'react-native-wagmi-charts';
import { chartRange, Directed } from '~/ui';

const CHART_HEIGHT = 260;

interface Props {
  points: { timestamp: number; value: number }[];
  colour: string;
  label: string;
  /** -1 when the finger lifts. */
  onTouch(index: number): void;
}

/** Loaded only when a chart is opened: with its animation and gesture libraries it is as large as the rest of the app. */
export default function PriceLine({ points, colour, label, onTouch }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <Directed
      direction="ltr"
      role="img"
      aria-label={label}
      testID="chart"
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 ? (
        <GestureHandlerRootView>
          <LineChart.Provider
            data={points}
            yRange={chartRange(points.map(({ value }) => value))}
            onCurrentIndexChange={onTouch}
          >
            <LineChart width={width} height={CHART_HEIGHT}>
              <LineChart.Path color={colour} width={2}>
                <LineChart.Gradient />
              </LineChart.Path>
              <LineChart.CursorCrosshair color={colour} snapToPoint minDurationMs={0}>
                <LineChart.HoverTrap />
              </LineChart.CursorCrosshair>
            </LineChart>
          </LineChart.Provider>
        </GestureHandlerRootView>
      ) : null}
    </Directed>
  );
}
