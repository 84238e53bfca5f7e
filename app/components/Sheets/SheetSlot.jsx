import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ENCODINGS } from '../../../rules/sheetFile.js';
import { messageOf } from '../../utils/errors';
import { Captioned, ChoiceSheet, FileSlot, Notice, OpenerBox } from '../common';

function Choice({ label, icon, options, value, onChoose }) {
  const [open, setOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? value;
  return (
    <Captioned label={label}>
      <OpenerBox label={label} icon={icon} text={text} onPress={() => setOpen(true)} />
      <ChoiceSheet
        visible={open}
        title={label}
        options={options}
        value={value}
        onChoose={onChoose}
        onClose={() => setOpen(false)}
      />
    </Captioned>
  );
}

/** The file of a `useSheetImport`, its worksheet or encoding, and why it could not be read. */
export function SheetSlot({ sheet, prompt }) {
  const { t } = useTranslation();
  const { slot, worksheets, previewError, checkAgain } = sheet;
  const encoding = sheet.choices.encoding ?? sheet.report?.encoding;
  const retry = previewError?.isTemporary && { action: t('sheets.checkAgain'), onPress: checkAgain };
  return (
    <>
      <FileSlot prompt={prompt} hint={t('sheets.fileHint')} {...slot} />
      {worksheets && (
        <Choice
          label={t('sheets.worksheet')}
          icon="layers-outline"
          options={worksheets.names.map((name) => ({ value: name, label: name }))}
          value={worksheets.chosen}
          onChoose={worksheets.choose}
        />
      )}
      {(encoding || previewError?.code === 'unreadable_sheet') && (
        <Choice
          label={t('sheets.encoding')}
          icon="language-outline"
          options={ENCODINGS.map((name) => ({
            value: name,
            label: `${t(`sheets.encodings.${name}`)} (${name})`,
          }))}
          value={encoding}
          onChoose={(name) => sheet.choose({ encoding: name })}
        />
      )}
      {previewError && <Notice tone="error" message={messageOf(previewError)} {...retry} />}
    </>
  );
}
