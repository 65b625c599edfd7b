import * as z from 'zod';

import { LANG_CODES, type LangCode } from '@/domain/languages';
import { emailSchema } from '@/schemas/accounts';

function address(protocol: RegExp, example: string) {
  const isAddress = (text: string) => URL.canParse(text) && protocol.test(new URL(text).protocol);
  return z.string().refine(isAddress, `must look like ${example}`);
}

function wholeNumber(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

function listOf(item: z.ZodType<string, string>) {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);
}

const emailAddress = z
  .string()
  .refine((text) => emailSchema.safeParse(text).success, 'must be a list of email addresses')
  .pipe(emailSchema);

const VOICES_FORMAT = 'must look like en=af_heart,es=ef_dora';

const voiceByLanguage = z
  .string()
  .transform((text) =>
    text
      .split(',')
      .filter(Boolean)
      .map((pair) => pair.split('='))
  )
  .pipe(
    z.array(
      z.tuple(
        [
          z.string().trim().toLowerCase().pipe(z.enum(LANG_CODES, VOICES_FORMAT)),
          z.string(VOICES_FORMAT).trim().min(1, VOICES_FORMAT),
        ],
        VOICES_FORMAT
      )
    )
  )
  .transform((pairs): Partial<Record<LangCode, string>> => Object.fromEntries(pairs));

const settingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?:$/, 'postgres://user:password@host/database'),
  DATABASE_CONNECTIONS: wholeNumber(2, 1000).default(10),
  NATS_URL: address(/^(nats|tls):$/, 'nats://user:password@host:4222')
    .refine((url) => URL.parse(url)?.host !== '', 'must name a host')
    .optional(),
  HOST: z.string().default('0.0.0.0'),
  PORT: wholeNumber(0, 65_535).default(3000),
  PUBLIC_URL: address(/^https?:$/, 'https://app.example.com'),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: wholeNumber(0, 65_535).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SMTP_URL: address(/^smtps?:$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  TUTOR_URL: address(/^https?:$/, 'http://localhost:11434/v1'),
  TUTOR_MODEL: z.string(),
  TUTOR_API_KEY: z.string().optional(),
  // A reserved message is refunded after two minutes, so a longer wait would be of no use.
  TUTOR_STALL_SECONDS: wholeNumber(1, 120).optional(),
  TUTOR_MAX_CALLS: wholeNumber(1, 100_000).default(100),
  SPEECH_URL: address(/^https?:$/, 'http://localhost:8880/v1').optional(),
  SPEECH_MODEL: z.string().default('tts-1'),
  SPEECH_API_KEY: z.string().optional(),
  SPEECH_VOICES: voiceByLanguage.prefault(LANG_CODES.map((lang) => `${lang}=alloy`).join()),
  GOOGLE_CLIENT_IDS: listOf(z.string()),
  MODERATOR_EMAILS: listOf(emailAddress),
  SIGN_INS_PER_IP_HOUR: wholeNumber(1, 1e9).default(30),
  REQUESTS_PER_IP_MINUTE: wholeNumber(1, 1e9).default(1200),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** `NAME=` in a settings file means the same as no line at all. */
export function withoutBlanks(environment: Environment): Environment {
  const trimmed = Object.entries(environment).map(([name, text]) => [name, text?.trim()] as const);
  return Object.fromEntries(trimmed.filter(([, text]) => text));
}

export function readSettings(environment: Environment): Settings {
  const given = withoutBlanks(environment);
  const parsed = settingsSchema.safeParse(given);
  if (parsed.success) return parsed.data;

  const problems = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name} ${message}` : `${name} is not set`;
  });
  throw new Error(`${[...new Set(problems)].join('; ')} (see .env.example)`);
}
