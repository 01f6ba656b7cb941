import { z } from 'zod';

const configSchema = z.object({
  DATABASE_URL: z
    .string('must be set')
    .trim()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().trim().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
});

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names every missing or invalid variable of `environment`. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
