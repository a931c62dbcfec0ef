// The builder's form values are a `Screen` that may be invalid: a number is null while its field is blank, and NaN while
// the field holds other text.
import { listKeys, parseTypedNumber, roundTo, type Screen, screenSchema } from "@lotwise/core";
import { type PresetId, SCREEN_PRESETS } from "@/constants/screener";
import { formatDecimal } from "./formatNumber";

export interface StepRange {
  min: number;
  max: number;
  step: number;
}

/** Sets each absent optional field to null, because the form replaces undefined with the field's default value. */
export function toFormValues({ logic, conditions, market = null, securityType = null }: Screen): Screen {
  const completeConditions = conditions.map((condition) =>
    condition.type === "METRIC" ? { min: null, max: null, ...condition } : condition,
  );
  return { logic, conditions: completeConditions, market, securityType };
}

/** `scale` is the value of one typed unit, such as 1,000,000 for an amount in NT$ million. */
export function parseFieldText(text: string, scale: number): number | null {
  const typedNumber = parseTypedNumber(text);
  if (typedNumber === undefined) return null;
  return scale === 1 ? typedNumber : roundTo(typedNumber * scale, 0);
}

export function formatFieldText(value: number | null, scale: number): string {
  return value === null || Number.isNaN(value) ? "" : formatDecimal(value / scale, 0, 8);
}

/** The nearest multiple of `step` in `direction`, limited to the range. Null when no value lies in that direction. */
export function getSteppedValue(value: number | null, direction: 1 | -1, { min, max, step }: StepRange): number | null {
  if (value === null || Number.isNaN(value)) return min;
  const stepCount = direction === 1 ? Math.floor(value / step) + 1 : Math.ceil(value / step) - 1;
  const steppedValue = Math.min(Math.max(stepCount * step, min), max);
  return Math.sign(steppedValue - value) === direction ? steppedValue : null;
}

/** The schema orders the keys and drops unused ones. Null and an absent key mean the same. */
function serializeScreen(screen: Screen): string | null {
  const { data } = screenSchema.safeParse(screen);
  return data ? JSON.stringify(data, (_key, value: unknown) => value ?? undefined) : null;
}

/** False when either screen is invalid. */
export function isSameScreen(left: Screen, right: Screen): boolean {
  const leftText = serializeScreen(left);
  return leftText !== null && leftText === serializeScreen(right);
}

export function findPresetId(screen: Screen): PresetId | undefined {
  return listKeys(SCREEN_PRESETS).find((id) => isSameScreen(SCREEN_PRESETS[id], screen));
}
