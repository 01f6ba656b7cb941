import { DEFAULT_VIDEO_QUOTA_GB } from '@cricket/core/media/sharingRules';
import { z } from 'zod';

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be IP addresses or CIDR ranges, separated by commas',
);

const configSchema = z.object({
  DATABASE_URL: z
    .string('must be set')
    .trim()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z
    .string('must be set')
    .trim()
    .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.string('must be set').trim().regex(z.regexes.email, 'must be an e-mail address'),
  MEDIA_DIRECTORY: z.string('must be set').trim(),
  MEDIA_SIGNING_SECRET: z.string('must be set').trim().min(32, 'must have at least 32 characters'),
  VIDEO_QUOTA_GB: z.coerce.number().positive().default(DEFAULT_VIDEO_QUOTA_GB),
  TRUSTED_PROXIES: z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxyAddressSchema)),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
  HOST: z.string().trim().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
});

type Config = z.infer<typeof configSchema>;

/** Throws an error that names every missing or invalid variable. A blank variable counts as unset. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
