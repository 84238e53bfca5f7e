import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fileTooLarge } from '../../rules/documents.js';
import { LARGEST_SHEET_BYTES } from '../../rules/sheetFile.js';
import { discardPicked, chooseFile } from '../services/device/chooseFile';
import { queryClient } from '../services/queryClient';
import { messageOf } from '../utils/errors';

// Android and Windows give CSV files many types, so the server judges by content.
const ANY_TYPE = ['*/*'];
const NO_SHEET = { file: null, choices: {} };

/**
 * A sheet on its way in: picked, previewed whenever a choice changes, then applied exactly as previewed.
 * `fieldsOf(choices)` gives the form fields to send, or null while they are incomplete. `refreshes` is a query key.
 */
export function useSheetImport({ send, fieldsOf = () => ({}), refreshes }) {
  const [sheet, setSheet] = useState(NO_SHEET);
  const { file, choices, worksheet } = sheet;
  const ownFields = fieldsOf(choices);
  const fields = ownFields && { ...ownFields, ...(worksheet && { worksheet }) };
  useEffect(() => () => void (file && discardPicked(file)), [file]);

  const preview = useQuery({
    queryKey: ['sheet-preview', file?.uri, fields],
    queryFn: () => send(file, fields, true),
    enabled: Boolean(file && fields),
    // The columns stay in place while a changed mark is checked.
    placeholderData: (earlier, query) => (query?.queryKey[1] === file?.uri ? earlier : undefined),
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: 0,
  });

  const applying = useMutation({
    mutationFn: () => send(file, fields, false),
    onSuccess() {
      setSheet(NO_SHEET);
      queryClient.invalidateQueries({ queryKey: refreshes });
    },
    // Records have changed since the preview.
    onError: (error) => void (error.code === 'sheet_has_errors' && preview.refetch()),
    gcTime: 0,
  });

  function change(next) {
    if (applying.isPending) return;
    applying.reset();
    setSheet(next);
  }

  async function pick() {
    try {
      const picked = await chooseFile(ANY_TYPE);
      if (!picked) return;
      if (picked.size > LARGEST_SHEET_BYTES) {
        discardPicked(picked);
        throw new Error(fileTooLarge(LARGEST_SHEET_BYTES));
      }
      change({ ...NO_SHEET, file: picked });
    } catch (error) {
      change({ ...NO_SHEET, pickError: messageOf(error) });
    }
  }

  const report = file && fields && !preview.isError ? preview.data : undefined;
  const worksheets = preview.error?.worksheets ?? sheet.worksheets;
  const count = report ? report.created + report.updated : 0;

  return {
    slot: { file, error: sheet.pickError, onPick: pick, onRemove: () => change(NO_SHEET) },
    worksheets: worksheets && {
      names: worksheets,
      chosen: worksheet,
      choose: (name) => change({ ...NO_SHEET, file, worksheets, worksheet: name }),
    },
    choices,
    choose: (changed) => change({ ...sheet, choices: { ...choices, ...changed } }),
    report,
    count,
    isChecking: preview.isFetching,
    previewError: preview.error?.worksheets ? null : preview.error,
    checkAgain: () => preview.refetch(),
    canApply: count > 0 && !report.errorCount && !preview.isFetching,
    apply: () => applying.mutate(),
    isApplying: applying.isPending,
    applyError: applying.error,
    applied: applying.data,
  };
}
