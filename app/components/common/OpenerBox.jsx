import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useBoxStyle } from './Input';
import { Tappable } from './Tappable';

/** A box that looks like a field and opens a picker. */
export function OpenerBox({ label, text, placeholder, icon, invalid, onPress }) {
  const { t } = useTranslation();
  const shown = text || placeholder || t('common.choose');
  return (
    <Tappable shrinkTo={0.99} label={`${label}, ${shown}`} onPress={onPress} style={useBoxStyle({ invalid })}>
      {icon && <Icon name={icon} color="muted" />}
      <AppText color={text ? 'text' : 'muted'} numberOfLines={2} style={{ flex: 1, fontSize: 16 }}>
        {shown}
      </AppText>
      <Icon name="chevron-down" size="sm" color="muted" />
    </Tappable>
  );
}
