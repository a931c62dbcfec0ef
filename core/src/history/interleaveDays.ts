import type { DailyFigures } from "./dailyFigures";

function countValues({ figures, stride }: DailyFigures): number {
  return Math.ceil(figures.length / stride);
}

/**
 * The same days, sharing one new array in which a figure's values of consecutive days are adjacent. Reading a series
 * from separate arrays misses the processor's caches on every day, which doubles the time of a backtest.
 */
export function interleaveDays(days: readonly DailyFigures[]): DailyFigures[] {
  const stride = days.length;
  const values = new Float64Array(stride * Math.max(...days.map(countValues))).fill(NaN);
  return days.map((day, firstOffset) => {
    const figures = values.subarray(firstOffset);
    const valueCount = countValues(day);
    for (let offset = 0; offset < valueCount; offset += 1) {
      figures[offset * stride] = day.figures[offset * day.stride] ?? NaN;
    }
    return { ...day, figures, stride };
  });
}
