import { useTranslation } from 'react-i18next';
import { SLIP_TYPES } from '../../../rules/slipForm.js';
import { Segments } from '../common';

export function SlipTypeSegments({ value, onChange }) {
  const { t } = useTranslation();
  const options = SLIP_TYPES.map((type) => ({ value: type, label: t(`slips.type.${type}`) }));
  return <Segments options={options} value={value} onChange={onChange} />;
}
