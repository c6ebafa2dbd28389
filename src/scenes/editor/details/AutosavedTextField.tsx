import type {ReactElement} from 'react';
import type {TextInputProps} from 'react-native';
import {TextField} from 'components/TextField';
import {validateText} from 'domain/fieldSchemas';
import type {FieldBinding} from './useDetailsViewModel';
import {useFieldDraft} from './useFieldDraft';

type Props = FieldBinding<'title' | 'objective' | 'opponent' | 'iceNote'> &
  Omit<TextInputProps, 'value' | 'onChange'>;

export function AutosavedTextField({
  fieldName,
  value,
  onChange,
  ...inputProps
}: Props): ReactElement {
  const {draftText, initialValue, setDraftText, clearDraft} =
    useFieldDraft(value);
  const error = draftText === null ? null : validateText(fieldName, draftText);

  function handleChangeText(text: string): void {
    setDraftText(text);
    const textError = validateText(fieldName, text);
    if (textError === null) {
      onChange(text.trim());
    } else if (textError === 'empty') {
      // Otherwise deleting a title letter by letter would store its first letter.
      onChange(initialValue);
    }
  }

  return (
    <TextField
      fieldName={fieldName}
      value={draftText ?? value}
      error={error}
      onChangeText={handleChangeText}
      // Text over the limit stays in the field, so that the user can shorten it.
      onBlur={error === 'tooLong' ? undefined : clearDraft}
      {...inputProps}
    />
  );
}
