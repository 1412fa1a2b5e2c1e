import type { SheetMetrics } from "./metrics";

export interface RowProps<Row> {
  row: Row;
  metrics: SheetMetrics;
  onPressChord?: (symbol: string) => void;
}
