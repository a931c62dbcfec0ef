// The condition builder holds numbers as the text that was typed. This file converts between that form and a `Screen`.
import {
  type Condition,
  type ConditionType,
  type Group,
  parseTypedNumber,
  type Period,
  roundTo,
  type Screen,
  screenSchema,
} from "@lotwise/core";
import { z } from "zod";

/** The amount field is in NT$ million. */
const AMOUNT_UNIT = 1_000_000;

/** A row keeps every field, and the schema ignores those that its type does not use. */
export interface ConditionValues {
  type: ConditionType;
  group: Group;
  days: Period;
  n: string;
  m: string;
  amount: string;
  score: string;
}

export interface ScreenFormValues {
  logic: Screen["logic"];
  conditions: ConditionValues[];
}

export function createConditionValues(type: ConditionType): ConditionValues {
  return { type, group: "FOREIGN", days: 5, n: "3", m: "5", amount: "100", score: "70" };
}

function toConditionValues(condition: Condition): ConditionValues {
  const values = createConditionValues(condition.type);
  if ("group" in condition) values.group = condition.group;
  if ("days" in condition) values.days = condition.days;
  if ("n" in condition) values.n = String(condition.n);
  if ("m" in condition) values.m = String(condition.m);
  if ("amount" in condition) values.amount = String(condition.amount / AMOUNT_UNIT);
  if ("score" in condition) values.score = String(condition.score);
  return values;
}

export function toFormValues({ logic, conditions }: Screen): ScreenFormValues {
  return { logic, conditions: conditions.map(toConditionValues) };
}

function parseFormNumbers({ logic, conditions }: ScreenFormValues): unknown {
  return {
    logic,
    conditions: conditions.map((values) => ({
      ...values,
      n: parseTypedNumber(values.n),
      m: parseTypedNumber(values.m),
      amount: roundTo((parseTypedNumber(values.amount) ?? NaN) * AMOUNT_UNIT, 0),
      score: parseTypedNumber(values.score),
    })),
  };
}

/** The API's own schema, behind the number parsing. */
export const screenFormSchema = z.transform(parseFormNumbers).pipe(screenSchema);
