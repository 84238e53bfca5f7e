import { View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

/** Options are `{value, label, hint?, icon?, tone?}`. `header` is drawn above them. */
export function ChoiceSheet({ options, value, onChoose, onClose, header, children, ...sheet }) {
  return (
    <Sheet onClose={onClose} {...sheet}>
      {header}
      <View style={{ marginHorizontal: -SPACE.lg }}>
        {options.map((option) => (
          <Row
            key={String(option.value)}
            icon={option.icon}
            tone={option.tone}
            title={option.label}
            subtitle={option.hint}
            chevron={false}
            aria-selected={option.value === value}
            right={option.value === value && <Icon name="checkmark-circle" size="lg" color="accent" />}
            onPress={() => {
              onClose();
              onChoose(option.value, option);
            }}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}
