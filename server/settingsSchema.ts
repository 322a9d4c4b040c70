import { z } from 'zod';

const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, ''));

/** The environment variables. An empty one counts as unset. */
export const settingsSchema = z.preprocess(
  (environment: NodeJS.ProcessEnv) =>
    Object.fromEntries(Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])),
  z.object({
    HOST: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    OPEN_METEO_URL: baseUrlSchema.optional(),
    OPEN_METEO_AIR_QUALITY_URL: baseUrlSchema.optional(),
    OPEN_METEO_API_KEY: z.string().optional(),
    FRANKFURTER_URL: baseUrlSchema.optional(),
    LIBRETRANSLATE_URL: baseUrlSchema.optional(),
    LIBRETRANSLATE_API_KEY: z.string().optional(),
    CLIENT_ADDRESS_HEADER: z.string().optional(),
  }),
);

export type Settings = z.infer<typeof settingsSchema>;
