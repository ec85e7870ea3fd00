import type { Chart, ChartPoint, ResultStatus } from "@lab-tracker/core";
import { Dimensions, View } from "react-native";
import { Circle, G, Line, Rect, Text } from "react-native-svg";
// The package's index would bring its bar, pie and area charts into the bundle too.
import LineChart, { type Scales } from "react-native-svg-charts/src/line-chart/line-chart";
import { countOf, formatDecimal, formatShortDate } from "@/lib/format";
import { colors, fonts, sizes, typeScale } from "@/lib/tokens";

const HEIGHT = 190;
const CARD_EDGE = 17;
const DIGIT_WIDTH = 7;
/** More would run together, so then only the latest result has one. */
const MOST_DOTS = 48;
const LABEL = { fill: colors.quiet, fontFamily: fonts.regular, fontSize: typeScale.section.size };
const DOTS: Record<ResultStatus, string> = {
  low: colors.low,
  normal: colors.normal,
  high: colors.high,
  unknown: colors.secondary,
};

/** Draws in the first frame, at the width that its card will have, rather than after being measured. */
class PromptLineChart extends LineChart<ChartPoint> {
  state = {
    height: HEIGHT,
    width: Math.min(Dimensions.get("window").width, sizes.column) - 2 * (sizes.gutter + CARD_EDGE),
  };
}

/** The chart hands its scales to each of its children. */
type LayerProps = { chart: Chart; belowChart?: boolean } & Partial<Scales>;

function Backdrop({ chart: { band, times }, x, y, ticks }: LayerProps) {
  if (!x || !y || !ticks) return null;
  const [left, right] = [x(times[0]), x(times[1])];
  return (
    <G>
      {ticks.map((tick) => (
        <G key={tick}>
          <Line x1={left} x2={right} y1={y(tick)} y2={y(tick)} stroke={colors.hairline} />
          <Text {...LABEL} x={left - 6} y={y(tick) + 4} textAnchor="end">
            {formatDecimal(tick)}
          </Text>
        </G>
      ))}
      {band.map(({ from, to, low, high }, index) => (
        <Rect
          key={index}
          testID="chart-band"
          x={x(from)}
          y={y(high)}
          width={x(to) - x(from)}
          height={Math.max(1, y(low) - y(high))}
          fill={colors.normal}
          fillOpacity={0.15}
        />
      ))}
    </G>
  );
}

function Points({ chart: { points }, x, y }: LayerProps) {
  const [first, last] = [points[0], points.at(-1)];
  if (!x || !y || !first || !last) return null;
  const dateLabel = ({ time, result }: ChartPoint, textAnchor: "start" | "middle" | "end", shift: number) => (
    <Text {...LABEL} x={x(time) + shift} y={HEIGHT - 4} textAnchor={textAnchor}>
      {formatShortDate(result.takenOn)}
    </Text>
  );
  return (
    <G>
      {(points.length > MOST_DOTS ? [last] : points).map(({ time, value, result }) => (
        <Circle
          key={result.id}
          testID="chart-point"
          cx={x(time)}
          cy={y(value)}
          r={points.length > MOST_DOTS / 2 ? 3 : 4.5}
          fill={DOTS[result.status]}
        />
      ))}
      {first.time === last.time ? (
        dateLabel(first, "middle", 0)
      ) : (
        <>
          {dateLabel(first, "start", -12)}
          {dateLabel(last, "end", 12)}
        </>
      )}
    </G>
  );
}

/** Values over a true time axis, on the band of each result's own range. The history list is its text. */
export function HistoryChart({ chart, name }: { chart: Chart; name: string }) {
  const { points, times, values } = chart;
  const longestLabel = Math.max(...values.map((value) => formatDecimal(Number(value.toPrecision(3))).length));
  return (
    <View accessible role="img" aria-label={`Chart of ${name}, ${countOf(points.length, "point")}`}>
      <PromptLineChart
        style={{ height: HEIGHT }}
        data={points}
        xAccessor={({ item }) => item.time}
        yAccessor={({ item }) => item.value}
        xMin={times[0]}
        xMax={times[1]}
        yMin={values[0]}
        yMax={values[1]}
        numberOfTicks={4}
        contentInset={{ top: 8, bottom: 24, left: longestLabel * DIGIT_WIDTH + 8 }}
        svg={{ stroke: colors.accent, strokeWidth: 2, strokeLinejoin: "round" }}
      >
        <Backdrop chart={chart} belowChart />
        <Points chart={chart} />
      </PromptLineChart>
    </View>
  );
}
