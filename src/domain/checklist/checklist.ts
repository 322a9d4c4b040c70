import { z } from 'zod';
import type { CalendarDate } from '../calendar/calendarDate';
import { createTextSchema } from '../text/createTextSchema';
import { TRIP_TYPES } from '../trip/trip';

/** In display order. */
export const CHECKLIST_CATEGORIES = ['visa', 'sim', 'payment', 'health', 'docs', 'apps', 'money', 'lodging'] as const;

export const checklistTemplateItemSchema = z.object({
  id: z.string().min(1),
  order: z.int().positive(),
  titleEn: z.string().min(1),
  titleZh: z.string().min(1),
  category: z.enum(CHECKLIST_CATEGORIES),
  isBlocking: z.boolean(),
  tripTypes: z.array(z.enum(TRIP_TYPES)).min(1),
  /** Days before arrival. */
  dueOffsetDays: z.int().nonnegative(),
  instruction: z.string().min(1),
  reason: z.string().min(1),
  mistake: z.string().min(1),
  /** The part of the app that helps with the item. */
  feature: z
    .enum([
      'visaHint',
      'offers',
      'allergyCard',
      'medicalCard',
      'embassy',
      'insurance',
      'addresses',
      'phrases',
      'liveInfo',
    ])
    .nullable(),
});

export const checklistNotesSchema = z.object({ notes: createTextSchema(2000) });

export type ChecklistTemplateItem = z.infer<typeof checklistTemplateItemSchema>;
export type ChecklistCategory = ChecklistTemplateItem['category'];

export interface ChecklistState {
  itemId: string;
  /** Null while the item is not done. */
  doneAt: number | null;
  notes: string;
}

/** A template item that applies to the trip. */
export interface ChecklistItem extends ChecklistTemplateItem {
  dueDate: CalendarDate | null;
}
