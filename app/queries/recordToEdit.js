import { useQuery } from '@tanstack/react-query';

/** A query for the record behind an edit form, always read afresh. With no `id`, its data is null: a new one. */
export const useRecordToEdit = (subject, id, fetchRecord) =>
  useQuery({
    queryKey: ['editing', subject, id],
    queryFn: () => fetchRecord(id),
    enabled: Boolean(id),
    initialData: id ? undefined : null,
    // The form's starting point must not shift under it.
    staleTime: Infinity,
    gcTime: 0,
  });
