import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as z from 'zod';
import type { S3Settings } from '../files/s3-file-store';

const isRunFromSource = import.meta.url.endsWith('.ts');
const BUILT_APPS_DIR = fileURLToPath(new URL(isRunFromSource ? '../../../../dist' : '..', import.meta.url));

const S3_REQUIRED = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

/** The host is empty where the query names a socket. */
function isPostgresUrl(text: string): boolean {
  return /^postgres(ql)?:\/\//.test(text) && URL.canParse(text.replace('@/', '@localhost/'));
}

const proxyAddress = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list addresses, ranges such as 10.0.0.0/8, "loopback" or "uniquelocal"',
);

const environment = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber(0, 65_535).default(3000),
    DATA_DIR: z.string().default('data'),
    APPS_DIR: z.string().default(BUILT_APPS_DIR),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host' }).optional(),
    MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
    DATABASE_URL: z
      .string()
      .refine(
        isPostgresUrl,
        'must look like postgres://user:password@host/database, the password percent-encoded',
      )
      .optional(),
    S3_BUCKET: z.string().optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must look like https://host' }).optional(),
    S3_REGION: z.string().optional(),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .pipe(z.array(proxyAddress))
      .default([]),
    RATE_LIMIT_FACTOR: wholeNumber(1, 1_000_000).default(1),
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
      .default('warn'),
  })
  .superRefine((env, context) => {
    const requireWith = (other: string, name: keyof typeof env): void => {
      if (!env[name]) context.addIssue({ code: 'custom', path: [name], message: `is needed with ${other}` });
    };
    if (env.SMTP_URL) requireWith('SMTP_URL', 'MAIL_FROM');
    const s3Name = Object.keys(env).find((name) => name.startsWith('S3_'));
    if (s3Name) for (const name of S3_REQUIRED) requireWith(s3Name, name);
  });

export interface Settings {
  readonly host: string;
  readonly port: number;
  readonly dataDir: string;
  /** Holds the built `web` and `console` folders. */
  readonly appsDir: string;
  readonly smtpUrl?: string;
  readonly mailFrom: string;
  readonly databaseUrl?: string;
  readonly s3?: S3Settings;
  readonly trustedProxies: readonly string[];
  readonly rateLimitFactor: number;
  readonly logLevel: string;
}

export type Environment = Readonly<Record<string, string | undefined>>;

/** Throws one line that names each wrong setting, and never its value. An empty setting counts as unset. */
export function readSettings(variables: Environment = process.env): Settings {
  const parsed = environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, set]) => set)),
  );
  if (!parsed.success) {
    throw new Error(
      parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('; '),
    );
  }
  const env = parsed.data;
  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    appsDir: resolve(env.APPS_DIR),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? 'Childminder Admin <no-reply@localhost>',
    databaseUrl: env.DATABASE_URL,
    s3: readS3Settings(env),
    trustedProxies: env.TRUST_PROXY,
    rateLimitFactor: env.RATE_LIMIT_FACTOR,
    logLevel: env.LOG_LEVEL,
  };
}

function readS3Settings(env: z.infer<typeof environment>): S3Settings | undefined {
  if (!env.S3_ENDPOINT || !env.S3_BUCKET || !env.S3_ACCESS_KEY_ID || !env.S3_SECRET_ACCESS_KEY)
    return undefined;
  return {
    bucket: env.S3_BUCKET,
    accessKeyId: env.S3_ACCESS_KEY_ID,
    secretAccessKey: env.S3_SECRET_ACCESS_KEY,
    region: env.S3_REGION ?? 'us-east-1',
    endpoint: env.S3_ENDPOINT,
  };
}
