import Slider from '@react-native-community/slider';
import {memo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Field} from 'components/Field';
import {Text} from 'components/Text';
import {ICE_RANGES} from 'domain/limits';
import {clampValue} from 'domain/sheet';
import {getText} from 'i18n';
import {colors} from 'theme';
import {Stepper} from './Stepper';
import styles from './styles';
import type {FieldBinding} from './useDetailsViewModel';

const STEP = 0.1;

interface Props extends FieldBinding<keyof typeof ICE_RANGES> {
  formatValue: (value: number) => string;
}

/** Stores the value on release, because each new value recalibrates the ice model. */
export const IceSlider = memo(function IceSlider({
  fieldName,
  value,
  formatValue,
  onChange,
}: Props): ReactElement {
  const [draftValue, setDraftValue] = useState<number | null>(null);
  const {min, max} = ICE_RANGES[fieldName];
  const label = getText(`details.${fieldName}`);

  function storeValue(nextValue: number): void {
    setDraftValue(null);
    // Native sliders report single-precision values, which can fall outside the range.
    onChange(clampValue(Number(nextValue.toFixed(1)), min, max));
  }

  // A screen reader uses the buttons, because adjusting a slider reports no release.
  return (
    <Field
      label={label}
      accessory={
        <Text variant="strong">{formatValue(draftValue ?? value)}</Text>
      }>
      <Stepper
        label={label}
        valueText={formatValue(value)}
        canDecrease={value > min}
        canIncrease={value < max}
        onStep={sign => storeValue(value + sign * STEP)}>
        <View aria-hidden style={styles.slider}>
          <Slider
            tapToSeek
            minimumValue={min}
            maximumValue={max}
            step={STEP}
            value={value}
            minimumTrackTintColor={colors.accentText}
            maximumTrackTintColor={colors.sheetLine}
            thumbTintColor={colors.text}
            onValueChange={setDraftValue}
            onSlidingComplete={storeValue}
          />
        </View>
      </Stepper>
    </Field>
  );
});
