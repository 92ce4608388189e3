import { z } from 'zod';

const webUrlSchema = z.url({ protocol: /^https?$/ });
const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const rateLimitSchema = z.coerce.number().int().positive();

const environmentSchema = z.object({
  DATABASE_URL: z.string('Required, for example postgres://user:password@localhost/hoodtime'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  PUBLIC_URL: webUrlSchema.optional(),
  TRUSTED_PROXIES: listSchema.optional(),
  UPLOADS_PER_MINUTE: rateLimitSchema.default(300),
  READS_PER_MINUTE: rateLimitSchema.default(2000),
  IOS_APP_ID: z.string().optional(),
  ANDROID_PACKAGE: z.string().default('app.hoodtime'),
  ANDROID_CERT_FINGERPRINTS: listSchema.default([]),
  APP_STORE_URL: webUrlSchema.optional(),
  PLAY_STORE_URL: webUrlSchema.optional(),
});

/** Validates the server's environment variables. A variable that is set but empty counts as unset. */
export function parseConfig(environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path[0]}: ${message}`).join('\n'));
}
