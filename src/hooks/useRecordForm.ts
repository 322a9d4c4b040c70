import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { createId } from '../domain/createId';
import type { RecordStore } from '../stores/RecordStore';

/** The form of one record in `store`, or of a new one when `existingId` is undefined. */
export function useRecordForm<Fields, FormValues extends FieldValues>(
  store: RecordStore<Fields, FormValues>,
  existingId: string | undefined,
  defaultValues: DefaultValues<FormValues>,
) {
  // Fixed for the form's lifetime, so saving twice writes one record.
  const [recordId] = useState(() => existingId ?? createId());
  const form = useForm<FormValues, unknown, Fields>({ resolver: zodResolver(store.formSchema), defaultValues });
  return {
    form,
    saveRecord: () => store.saveRecord(recordId, form.getValues()),
    deleteRecord: () => store.deleteRecord(recordId),
  };
}
