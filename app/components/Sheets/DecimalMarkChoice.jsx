import { useTranslation } from 'react-i18next';
import { DECIMAL_MARKS } from '../../../rules/sheetFile.js';
import { Captioned, Segments } from '../common';

export function DecimalMarkChoice({ label, value, onChange }) {
  const { t } = useTranslation();
  const options = DECIMAL_MARKS.map((mark) => ({
    value: mark,
    label: t(mark === '.' ? 'sheets.decimalPoint' : 'sheets.decimalComma'),
  }));
  return (
    <Captioned label={label}>
      <Segments options={options} value={value} onChange={onChange} />
    </Captioned>
  );
}
