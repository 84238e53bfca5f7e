import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../utils/errors';
import { Captioned, ChoiceSheet, FileSlot, Notice, OpenerBox } from '../common';

function WorksheetChoice({ names, chosen, choose }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const label = t('sheets.worksheet');
  return (
    <Captioned label={label}>
      <OpenerBox label={label} icon="layers-outline" text={chosen} onPress={() => setOpen(true)} />
      <ChoiceSheet
        visible={open}
        title={label}
        options={names.map((name) => ({ value: name, label: name }))}
        value={chosen}
        onChoose={choose}
        onClose={() => setOpen(false)}
      />
    </Captioned>
  );
}

/** The file of a `useSheetImport`, its worksheet when there are several, and why it could not be read. */
export function SheetSlot({ sheet, prompt }) {
  const { t } = useTranslation();
  const { slot, worksheets, previewError, checkAgain } = sheet;
  const retry = previewError?.isTemporary && { action: t('sheets.checkAgain'), onPress: checkAgain };
  return (
    <>
      <FileSlot prompt={prompt} hint={t('sheets.fileHint')} {...slot} />
      {worksheets && <WorksheetChoice {...worksheets} />}
      {previewError && <Notice tone="error" message={messageOf(previewError)} {...retry} />}
    </>
  );
}
