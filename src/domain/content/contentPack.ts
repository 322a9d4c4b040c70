import { z } from 'zod';
import { destinationSchema } from '../addresses/destination';
import { phraseSchema } from '../cards/phrase';
import { checklistTemplateItemSchema } from '../checklist/checklist';
import { citySchema } from '../cities/city';
import { cityTipSchema } from '../cities/cityTip';
import { dictionarySchema } from '../menu/dictionary';
import { countrySchema, currencySchema } from '../trip/country';
import { visaRuleSchema } from '../trip/visaRule';

/** Raised when the tables change in a way that an older app cannot read. */
export const CONTENT_FORMAT_VERSION = 1;

/** The small tables, which start-up reads. The dictionary loads after the first screen. */
export const guideSchema = z.object({
  checklistItems: z.array(checklistTemplateItemSchema),
  cities: z.array(citySchema),
  countries: z.array(countrySchema),
  currencies: z.array(currencySchema),
  visaRules: z.array(visaRuleSchema),
  phrases: z.array(phraseSchema),
  destinations: z.array(destinationSchema),
  cityTips: z.array(cityTipSchema),
  popularDishIds: z.array(z.string()),
});

const contentVersionSchema = z.object({ formatVersion: z.int().positive(), version: z.int().positive() });

export const contentManifestSchema = contentVersionSchema.extend({
  /** The UTF-8 size of the pack file. */
  byteCount: z.int().positive(),
});

export const contentPackSchema = contentVersionSchema.extend({
  formatVersion: z.literal(CONTENT_FORMAT_VERSION),
  tables: z.object({ ...guideSchema.shape, ...dictionarySchema.shape }),
});

export type Guide = z.infer<typeof guideSchema>;
export type ContentVersion = z.infer<typeof contentVersionSchema>;
export type ContentManifest = z.infer<typeof contentManifestSchema>;
export type ContentPack = z.infer<typeof contentPackSchema>;
export type ContentTables = ContentPack['tables'];
