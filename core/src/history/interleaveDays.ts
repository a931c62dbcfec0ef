import type { DailyFigures } from "./dailyFigures";

/**
 * The same days, sharing one array in which a figure's values of consecutive days are adjacent. Reading a series from
 * separate arrays misses the processor's caches on every day, which doubles the time of a backtest.
 */
export function interleaveDays(days: readonly DailyFigures[]): DailyFigures[] {
  const stride = days.length;
  const values = new Float64Array(stride * Math.max(...days.map(({ figures }) => figures.length))).fill(NaN);
  return days.map((day, firstOffset) => {
    const figures = values.subarray(firstOffset);
    for (let offset = 0; offset < day.figures.length; offset += 1)
      figures[offset * stride] = day.figures[offset] ?? NaN;
    return { ...day, figures, stride };
  });
}
