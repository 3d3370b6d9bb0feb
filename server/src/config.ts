import { z } from 'zod';

const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const serverConfigSchema = databaseConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, '')),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  /** The number of reverse proxies in front of the server. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const diskConfigSchema = z.object({
  STORAGE_DIRECTORY: z.string('is not set, and neither is S3_BUCKET').min(1),
});

const s3ConfigSchema = z
  .object({
    S3_BUCKET: z.string(),
    S3_REGION: z.string().min(1),
    /** The address of an S3-compatible server. Without it, the bucket is on AWS. */
    S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
    /** Without the two keys, the AWS SDK uses its default credential providers. */
    S3_ACCESS_KEY_ID: z.string().min(1).optional(),
    S3_SECRET_ACCESS_KEY: z.string().min(1).optional(),
  })
  .refine(config => Boolean(config.S3_ACCESS_KEY_ID) === Boolean(config.S3_SECRET_ACCESS_KEY), {
    path: ['S3_ACCESS_KEY_ID'],
    error: 'must be set together with S3_SECRET_ACCESS_KEY',
  });

export type S3Config = z.output<typeof s3ConfigSchema>;
export type StorageConfig = z.output<typeof diskConfigSchema> | S3Config;
export type Config = z.output<typeof serverConfigSchema> & StorageConfig;

function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const result = schema.safeParse(environment, {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!result.success) {
    const messages = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${messages.join('; ')}`);
  }
  return result.data;
}

/** `S3_BUCKET` takes precedence over `STORAGE_DIRECTORY`. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const storageConfigSchema = environment.S3_BUCKET ? s3ConfigSchema : diskConfigSchema;
  return parseEnvironment(serverConfigSchema.and(storageConfigSchema), environment);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}
