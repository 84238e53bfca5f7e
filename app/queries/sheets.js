import { useQuery } from '@tanstack/react-query';

/** What `send` would do with a file and its form `fields`, asked again whenever either changes. */
export const useSheetPreview = (send, file, fields) =>
  useQuery({
    queryKey: ['sheet-preview', file?.uri, fields],
    queryFn: () => send(file, fields, true),
    enabled: Boolean(file && fields),
    // The columns stay in place while a changed mark is checked.
    placeholderData: (earlier, query) => (query?.queryKey[1] === file?.uri ? earlier : undefined),
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: 0,
  });
