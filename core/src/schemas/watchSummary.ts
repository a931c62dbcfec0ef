import { z } from "zod";
import { flagSchema, nullableNumberSchema, reasonSchema, stockRowSchema } from "./figures";

export const watchRowSchema = stockRowSchema.extend({
  isQuoted: z.boolean(),
  foreignNetShares: z.number(),
  trustNetShares: z.number(),
  dealerNetShares: z.number(),
  score: nullableNumberSchema,
  flags: z.array(flagSchema),
  reasons: z.array(reasonSchema),
});
export type WatchRow = z.infer<typeof watchRowSchema>;
