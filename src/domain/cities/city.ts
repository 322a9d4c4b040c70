import { z } from 'zod';

export const citySchema = z.object({
  id: z.string().min(1),
  nameEn: z.string().min(1),
  nameZh: z.string().min(1),
  pinyin: z.string().min(1),
  province: z.string().min(1),
  /** WGS-84. */
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  aliases: z.array(z.string()),
});

export type City = z.infer<typeof citySchema>;
