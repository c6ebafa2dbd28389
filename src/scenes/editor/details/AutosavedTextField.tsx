import {memo, type ReactElement} from 'react';
import {DiscardGuard} from 'components/Dialog/DiscardGuard';
import {TextField, type TextFieldProps} from 'components/TextField';
import {validateText} from 'domain/fieldSchemas';
import {getText} from 'i18n';
import type {FieldBinding} from './useDetailsViewModel';
import {useFieldDraft} from './useFieldDraft';

type Props = FieldBinding<'title' | 'objective' | 'opponent' | 'iceNote'> &
  Omit<TextFieldProps, 'error' | 'onChange'>;

export const AutosavedTextField = memo(function AutosavedTextField({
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
    <>
      <TextField
        fieldName={fieldName}
        value={draftText ?? value}
        error={error}
        onChangeText={handleChangeText}
        // Text over the limit stays in the field, so that the user can shorten it.
        onBlur={error === 'tooLong' ? undefined : clearDraft}
        {...inputProps}
      />
      <DiscardGuard
        hasUnsavedInput={error === 'tooLong'}
        message={getText('details.discardMessage', {
          label: getText(`fields.${fieldName}`),
        })}
      />
    </>
  );
});
