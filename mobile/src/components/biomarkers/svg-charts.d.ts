// The package ships no types. These cover what the history chart uses.
declare module "react-native-svg-charts/src/line-chart/line-chart" {
  import { PureComponent, type ReactNode } from "react";
  import type { ViewStyle } from "react-native";
  import type { PathProps } from "react-native-svg";

  export interface Scales {
    x: (value: number) => number;
    y: (value: number) => number;
    ticks: number[];
  }

  export default class LineChart<Item> extends PureComponent<{
    data: Item[];
    xAccessor: (entry: { item: Item }) => number;
    yAccessor: (entry: { item: Item }) => number;
    xMin: number;
    xMax: number;
    yMin: number;
    yMax: number;
    numberOfTicks: number;
    contentInset: Partial<Record<"top" | "right" | "bottom" | "left", number>>;
    style: ViewStyle;
    svg: PathProps;
    children: ReactNode;
  }> {}
}
