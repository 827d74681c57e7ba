import * as z from 'zod/mini';

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });
const textSchema = z.string('is required').check(z.minLength(1, 'is required'));

/** The environment variables of a release build. docs/release.md describes them. */
const releaseSettingsSchema = z.object({
  API_BASE_URL: httpsUrlSchema,
  AI_PROVIDER_NAME: textSchema,
  ANALYTICS_LOGS_URL: z.optional(httpsUrlSchema),
  MONTHLY_PRODUCT_ID: z.prefault(textSchema, 'premium_monthly'),
  YEARLY_PRODUCT_ID: z.prefault(textSchema, 'premium_yearly'),
});

export type ReleaseSettings = z.infer<typeof releaseSettingsSchema>;

export const RELEASE_SETTING_NAMES = Object.keys(releaseSettingsSchema.shape);

export function parseReleaseSettings(values: unknown): ReleaseSettings {
  const result = releaseSettingsSchema.safeParse(values);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new Error(`Invalid release settings (see docs/release.md): ${problems.join('; ')}`);
  }
  return result.data;
}
