import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Field} from '../Field';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import styles from './styles';

interface Props<Value> {
  label: string;
  accessory?: ReactElement;
  options: readonly Value[];
  formatOption: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** A labeled single choice, with up to three options on a row. */
export function ChipGroup<Value extends string>({
  label,
  accessory,
  options,
  formatOption,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Field label={label} accessory={accessory}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-label={formatOption(option)}
            aria-checked={option === value}
            style={[styles.chip, option === value && styles.selected]}
            onPress={() => onChange(option)}>
            <Text variant="strong" isCentered>
              {formatOption(option)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
