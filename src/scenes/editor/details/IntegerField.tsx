import {memo, type ReactElement} from 'react';
import {Field} from 'components/Field';
import {TextInput} from 'components/TextInput';
import {parseInteger} from 'domain/fieldSchemas';
import {INTEGER_RANGES, type IntegerFieldName} from 'domain/limits';
import {getText} from 'i18n';
import {Stepper} from './Stepper';
import styles from './styles';
import {useFieldDraft} from './useFieldDraft';

interface Props {
  fieldName: IntegerFieldName;
  value: number | null;
  /** Lowers the field's own maximum. */
  max?: number;
  onChange: (value: number) => void;
  /** Makes the field optional. */
  onClear?: () => void;
}

export const IntegerField = memo(function IntegerField({
  fieldName,
  value,
  max = INTEGER_RANGES[fieldName].max,
  onChange,
  onClear,
}: Props): ReactElement {
  const {draftText, initialValue, setDraftText, clearDraft} =
    useFieldDraft(value);
  const {min} = INTEGER_RANGES[fieldName];
  const label = getText(`fields.${fieldName}`);

  /** Returns undefined for invalid text, and null for an emptied optional field. */
  function parseText(text: string): number | null | undefined {
    if (onClear && text.trim() === '') {
      return null;
    }
    const integer = parseInteger(fieldName, text);
    return integer !== null && integer <= max ? integer : undefined;
  }

  function storeValue(nextValue: number | null): void {
    if (nextValue === null) {
      onClear?.();
    } else {
      onChange(nextValue);
    }
  }

  function handleChangeText(text: string): void {
    setDraftText(text);
    const parsedValue = parseText(text);
    // Otherwise typing 45 would store 4.
    storeValue(parsedValue === undefined ? initialValue : parsedValue);
  }

  function applyStep(step: number): void {
    clearDraft();
    const nextValue = value === null ? min : value + step;
    storeValue(nextValue < min ? null : nextValue);
  }

  const valueText = String(value ?? '');
  const isInvalid = draftText !== null && parseText(draftText) === undefined;
  const canDecrease = value !== null && (value > min || onClear !== undefined);
  return (
    <Field
      label={label}
      error={isInvalid ? getText('fields.outOfRange', {min, max}) : undefined}
      style={styles.integerField}>
      <Stepper
        label={label}
        valueText={valueText}
        canDecrease={canDecrease}
        canIncrease={value !== max}
        isInvalid={isInvalid}
        onStep={applyStep}>
        <TextInput
          selectTextOnFocus
          aria-label={label}
          keyboardType="number-pad"
          placeholder="–"
          value={draftText ?? valueText}
          style={styles.stepperInput}
          onChangeText={handleChangeText}
          onBlur={clearDraft}
        />
      </Stepper>
    </Field>
  );
});
