import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Field} from 'components/Field';
import {IconButton} from 'components/IconButton';
import {TextInput} from 'components/TextInput';
import {parseInteger} from 'domain/fieldSchemas';
import {INTEGER_RANGES, type IntegerFieldName} from 'domain/limits';
import {getText} from 'i18n';
import styles from './styles';
import type {FieldBinding} from './useDetailsViewModel';
import {useFieldDraft} from './useFieldDraft';

export function IntegerField({
  fieldName,
  value,
  onChange,
}: FieldBinding<IntegerFieldName>): ReactElement {
  const {draftText, initialValue, setDraftText, clearDraft} =
    useFieldDraft(value);
  const {min, max} = INTEGER_RANGES[fieldName];
  const label = getText(`fields.${fieldName}`);
  const isInvalid =
    draftText !== null && parseInteger(fieldName, draftText) === null;

  function handleChangeText(text: string): void {
    setDraftText(text);
    // Otherwise typing 45 would store 4.
    onChange(parseInteger(fieldName, text) ?? initialValue);
  }

  function applyStep(step: number): void {
    clearDraft();
    onChange(value + step);
  }

  return (
    <Field
      label={label}
      error={isInvalid ? getText('fields.outOfRange', {min, max}) : undefined}
      style={styles.integerField}>
      <View style={[styles.stepper, isInvalid && styles.invalid]}>
        <IconButton
          icon="minus"
          label={getText('fields.decrease', {label})}
          disabled={value <= min}
          onPress={() => applyStep(-1)}
        />
        <TextInput
          selectTextOnFocus
          aria-label={label}
          keyboardType="number-pad"
          value={draftText ?? String(value)}
          style={styles.stepperInput}
          onChangeText={handleChangeText}
          onBlur={clearDraft}
        />
        <IconButton
          icon="plus"
          label={getText('fields.increase', {label})}
          disabled={value >= max}
          onPress={() => applyStep(1)}
        />
      </View>
    </Field>
  );
}
