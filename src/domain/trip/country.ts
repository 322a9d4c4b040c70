import { z } from 'zod';

export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);

export const currencySchema = z.object({
  code: currencyCodeSchema,
  name: z.string().min(1),
  /** Precedes an amount, and includes any space: "€", "CHF ". */
  symbol: z.string().min(1),
});

export const countrySchema = z.object({
  /** ISO 3166-1 alpha-2. */
  code: z.string().length(2),
  nameEn: z.string().min(1),
  nameZh: z.string().min(1),
  currencyCode: currencyCodeSchema,
  aliases: z.array(z.string()),
});

export type Currency = z.infer<typeof currencySchema>;
export type Country = z.infer<typeof countrySchema>;

/** A saved currency that a later pack has dropped is shown by its code. */
export function findCurrency(currencies: readonly Currency[], code: string): Currency {
  return currencies.find(currency => currency.code === code) ?? { code, name: code, symbol: `${code} ` };
}
