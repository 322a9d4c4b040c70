import { z } from 'zod';

// docs/development.md describes each parameter.
const previewOptionsSchema = z.object({
  sample: z.enum(['planning', 'travelling', 'large']).optional(),
  time: z.coerce.date().optional(),
  camera: z.enum(['granted', 'denied']).default('granted'),
  photos: z.enum(['granted', 'denied']).default('granted'),
  network: z.enum(['online', 'offline']).default('online'),
  backend: z.enum(['working', 'failing', 'none']).default('working'),
  database: z.enum(['working', 'failing', 'stalled']).default('working'),
  qr: z.string().default('wxp://f2f0SampleCodeForThePreview'),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}
