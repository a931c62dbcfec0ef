import { z } from "zod";
import { memoizeByReference } from "../utils/collections";

export const tableSchema = z.object({ fields: z.array(z.string()), rows: z.array(z.array(z.unknown())) });
type Table = z.infer<typeof tableSchema>;

export function encodeTable(objects: readonly object[]): Table {
  const fields = Object.keys(objects[0] ?? {});
  return { fields, rows: objects.map((object) => fields.map((field): unknown => Reflect.get(object, field))) };
}

export const decodeTable = memoizeByReference(({ fields, rows }: Table): unknown[] => {
  // Copying a template gives every row the same hidden class, which keeps property reads fast.
  const template: Record<string, unknown> = Object.fromEntries(fields.map((field) => [field, null]));
  return rows.map((row) => {
    const object = { ...template };
    fields.forEach((field, index) => (object[field] = row[index]));
    return object;
  });
});
