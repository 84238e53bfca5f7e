import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fileTooLarge } from '../../../rules/documents.js';
import { LARGEST_SHEET_BYTES } from '../../../rules/sheetFile.js';
import { useSheetPreview } from '../../queries/sheets';
import { discardPicked, chooseFile } from '../../services/device/chooseFile';
import { messageOf } from '../../utils/errors';

// Android and Windows give CSV files many types, so the server judges by content.
const ANY_TYPE = ['*/*'];
const NO_SHEET = { file: null, choices: {}, marks: {} };
const SEVERAL_COLUMNS = ['earning', 'deduction', 'ignore', 'fullName', 'period'];

/** `{C: 'deduction'}` as the upload's `['deductions', '$C']`, and likewise for each role. */
const markFields = (marks, roleFields) =>
  Object.entries(roleFields).map(([field, role]) => [
    field,
    Object.keys(marks)
      .flatMap((letter) => (marks[letter] === role ? `$${letter}` : []))
      .join(),
  ]);

/**
 * A sheet on its way in: picked, previewed whenever a choice changes, then applied exactly as previewed.
 * `fields` are the screen's own form fields, or null while they are incomplete.
 */
export function useSheetImport({ send, roleFields, fields: own = {}, onApplied }) {
  const [sheet, setSheet] = useState(NO_SHEET);
  const { file, choices, marks } = sheet;
  const chosen = [...Object.entries(choices), ...markFields(marks, roleFields)].filter(([, value]) => value);
  const fields = own && {
    ...own,
    ...Object.fromEntries(chosen.map(([name, value]) => [name, String(value)])),
  };
  useEffect(() => () => void (file && discardPicked(file)), [file]);

  const preview = useSheetPreview(send, file, fields);
  const applying = useMutation({
    mutationFn: () => send(file, fields, false),
    onSuccess() {
      setSheet(NO_SHEET);
      onApplied();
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

  /** Marks each `{letter, role}`. A role that one column alone can have leaves the column that had it. */
  function mark(columns) {
    const isTaken = (role) =>
      !SEVERAL_COLUMNS.includes(role) && columns.some((column) => column.role === role);
    const kept = Object.entries(marks).filter(([, role]) => !isTaken(role));
    change({
      ...sheet,
      marks: Object.fromEntries([...kept, ...columns.map(({ letter, role }) => [letter, role])]),
    });
  }

  const report = file && fields && !preview.isError ? preview.data : undefined;
  const worksheets = preview.error?.worksheets ?? sheet.worksheets;
  const count = report ? report.created + report.updated : 0;

  return {
    slot: { file, error: sheet.pickError, onPick: pick, onRemove: () => change(NO_SHEET) },
    worksheets: worksheets && {
      names: worksheets,
      chosen: choices.worksheet,
      choose: (name) => change({ ...NO_SHEET, file, worksheets, choices: { worksheet: name } }),
    },
    roles: Object.values(roleFields),
    mark,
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
