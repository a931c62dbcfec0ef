const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_WIDTH = 20;

interface DayScale {
  barWidth: number;
  getCenter: (index: number) => number;
}

/** Divides `width` into one equal slot per day. */
export function createDayScale(dayCount: number, width: number): DayScale {
  const slotWidth = width / dayCount;
  return {
    barWidth: Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH),
    getCenter: (index) => (index + 0.5) * slotWidth,
  };
}
