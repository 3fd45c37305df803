import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Option } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ListRowContent, listRowStyle } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  /** Followed by `onClose`. */
  onSelect(value: Value): void;
  onClose(): void;
}

export function ChoiceSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: Props<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => {
              onSelect(option.value);
              onClose();
            }}
            style={listRowStyle}
          >
            <ListRowContent
              title={option.label}
              trailing={option.value === value && <Icon source={Check} />}
            />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
