import {useState, type ReactElement, type RefObject} from 'react';
import type {TextInput as NativeTextInput} from 'react-native';
import type {TextFieldError} from 'domain/fieldSchemas';
import {MAX_TEXT_LENGTHS, type TextFieldName} from 'domain/limits';
import {getText} from 'i18n';
import {Field} from '../Field';
import {Text} from '../Text';
import {TextInput, type TextInputProps} from '../TextInput';
import styles from './styles';

/** The fraction of the length limit from which the counter is shown. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends TextInputProps {
  fieldName: TextFieldName;
  value: string;
  error: TextFieldError | null;
  /** The input that the return key moves to. */
  nextInputRef?: RefObject<NativeTextInput | null>;
}

function formatError(fieldName: TextFieldName, error: TextFieldError): string {
  if (error === 'tooLong') {
    return getText('fields.tooLong', {max: MAX_TEXT_LENGTHS[fieldName]});
  }
  return getText(
    fieldName === 'title' ? 'fields.titleRequired' : 'fields.purposeRequired',
  );
}

/** Sets no maxLength, which would truncate pasted text silently. */
export function TextField({
  fieldName,
  value,
  error,
  nextInputRef,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const label = getText(`fields.${fieldName}`);
  const maxLength = MAX_TEXT_LENGTHS[fieldName];
  const counter = value.length >= COUNTER_THRESHOLD * maxLength && (
    <Text
      variant="label"
      color={error ? 'error' : 'muted'}>{`${value.length}/${maxLength}`}</Text>
  );

  return (
    <Field
      label={label}
      accessory={counter}
      error={error ? formatError(fieldName, error) : undefined}>
      <TextInput
        aria-label={label}
        value={value}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
        returnKeyType={nextInputRef ? 'next' : 'done'}
        submitBehavior={nextInputRef ? 'submit' : undefined}
        onSubmitEditing={() => nextInputRef?.current?.focus()}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
    </Field>
  );
}
