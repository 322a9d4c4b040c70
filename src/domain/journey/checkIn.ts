import { z } from 'zod';
import { CHINA_UTC_OFFSET_MINUTES, getCalendarDate, type CalendarDate } from '../calendar/calendarDate';
import { createTextSchema } from '../text/createTextSchema';

export const MAX_PHOTO_COUNT = 10;

export interface CheckIn {
  id: string;
  cityId: string;
  date: CalendarDate;
  note: string;
  photoFileNames: string[];
}

const fieldsSchema = z.object({
  cityId: z.string().min(1, 'Choose a city.'),
  date: z.iso.date(),
  note: createTextSchema(2000),
  /** Stored photos that are kept. */
  photoFileNames: z.array(z.string()),
  /** Temporary files, which are copied on save. */
  pickedPhotoUris: z.array(z.string()),
});

export type CheckInFormValues = z.infer<typeof fieldsSchema>;

/** The later of the device's date and China's, for a phone that is still on home time. */
export function getLatestCheckInDate(timestamp: number, utcOffsetMinutes: number): CalendarDate {
  return getCalendarDate(timestamp, Math.max(utcOffsetMinutes, CHINA_UTC_OFFSET_MINUTES));
}

export function createCheckInFormSchema(
  otherCheckIns: readonly CheckIn[],
  latestDate: CalendarDate,
): typeof fieldsSchema {
  return fieldsSchema
    .refine(({ date }) => date <= latestDate, {
      path: ['date'],
      message: 'That day has not come yet. Check in once you are there.',
    })
    .refine(({ cityId, date }) => !otherCheckIns.some(other => other.cityId === cityId && other.date === date), {
      path: ['date'],
      message: 'You already checked in to this city on that day. Edit that check-in, or choose another day.',
    })
    .refine(values => values.photoFileNames.length + values.pickedPhotoUris.length <= MAX_PHOTO_COUNT, {
      path: ['pickedPhotoUris'],
      message: `A check-in holds up to ${MAX_PHOTO_COUNT} photos. Remove the extra ones.`,
    });
}
