import { resolve } from 'node:path';
import * as v from 'valibot';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 10;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function hasProtocol(url: string, ...protocols: string[]): boolean {
  return URL.canParse(url) && protocols.includes(new URL(url).protocol);
}

/** Browsers provide service workers and Web Locks only in a secure context. */
function isSecureOrigin(url: string): boolean {
  if (!hasProtocol(url, 'http:', 'https:')) return false;
  const { protocol, hostname, href, origin } = new URL(url);
  return href === `${origin}/` && (protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname));
}

function isStrongSecret(secret: string): boolean {
  return (
    secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS
  );
}

const positiveInteger = v.pipe(
  v.string(),
  v.regex(/^[1-9]\d{0,8}$/, 'must be a positive integer'),
  v.transform(Number),
);

const commaSeparatedList = v.pipe(
  v.string(),
  v.transform((text) => text.split(/[\s,]+/).filter((item) => item !== '')),
);

const settingsSchema = v.object(
  {
    DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')),
    JWT_SECRET: v.pipe(
      v.string(),
      v.check(
        isStrongSecret,
        `must have at least ${MIN_SECRET_LENGTH} random characters (openssl rand -base64 32)`,
      ),
    ),
    SMTP_URL: v.pipe(
      v.string(),
      v.check((url) => hasProtocol(url, 'smtp:', 'smtps:'), 'must be an smtp:// or smtps:// URL'),
    ),
    MAIL_FROM: v.pipe(v.string(), v.regex(/\S@\S/, 'must contain an e-mail address')),
    PUBLIC_URL: v.pipe(
      v.string(),
      v.check(isSecureOrigin, 'must be an https:// URL without a path (http:// only on localhost)'),
      v.transform((url) => new URL(url).origin),
    ),
    FILES_DIR: v.pipe(
      v.string(),
      v.transform((path) => resolve(path)),
    ),
    HOST: v.string(),
    PORT: v.pipe(
      v.string(),
      v.check((port) => /^\d+$/.test(port) && Number(port) <= 65_535, 'must be from 0 to 65535'),
      v.transform(Number),
    ),
    SIGN_UP: v.optional(v.picklist(['open', 'closed'], 'must be "open" or "closed"'), 'open'),
    STORAGE_QUOTA_MB: v.optional(positiveInteger),
    TRUSTED_PROXIES: v.optional(commaSeparatedList, ''),
    REQUESTS_PER_MINUTE: v.optional(positiveInteger, '6000'),
    AUTH_ATTEMPTS_PER_IP: v.optional(positiveInteger, '100'),
    LOG_LEVEL: v.optional(
      v.picklist(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent'),
      'info',
    ),
  },
  'is not set',
);

export type Settings = v.InferOutput<typeof settingsSchema>;

/** Throws an error that names every missing or invalid variable, but none of the values. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = v.safeParse(settingsSchema, variables, { abortPipeEarly: true });
  if (result.success) return result.output;
  const lines = result.issues.map((issue) => `  ${v.getDotPath(issue)} ${issue.message}`);
  throw new Error(['Invalid settings (see .env.example):', ...lines].join('\n'));
}
