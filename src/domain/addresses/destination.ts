import { z } from 'zod';

/** A built-in airport, terminal or railway station to show to a driver. */
export const destinationSchema = z.object({
  id: z.string().min(1),
  cityId: z.string().min(1),
  kind: z.enum(['airport', 'station']),
  nameZh: z.string().min(1),
  nameEn: z.string().min(1),
  /** The city and district only, so a map search must use `nameZh`. */
  addressZh: z.string().min(1),
});

export type Destination = z.infer<typeof destinationSchema>;
