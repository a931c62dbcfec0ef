import { z } from "zod";

const positiveIntegerSchema = z.coerce.number().int().positive();
const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  "Expected an IP address or a CIDR range",
);

const configSchema = z.object({
  DATABASE_URL: z
    .string("Required")
    .regex(/^postgres(ql)?:\/\//, "Expected postgres://user:password@host:5432/database"),
  HOST: z.string().default("0.0.0.0"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HISTORY_DAYS: positiveIntegerSchema.max(1250).default(750),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(600),
  BACKTEST_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(20),
  TRUSTED_PROXIES: z
    .string()
    .transform((text) => text.split(",").map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});
export type Config = z.infer<typeof configSchema>;

/**
 * An empty variable counts as unset. The error names each invalid variable but not its value, which
 * can hold a password.
 */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.entries(environment).map(([name, value]) => [name, value?.trim()] as const);
  const result = configSchema.safeParse(Object.fromEntries(variables.filter(([, value]) => value !== "")));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
  throw new Error(`Invalid configuration. ${problems.join("; ")}`);
}
