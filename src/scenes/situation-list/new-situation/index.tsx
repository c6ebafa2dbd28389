import {useRef, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {BottomSheet, BottomSheetBody} from 'components/BottomSheet';
import {Button} from 'components/Button';
import {
  createTeamSegments,
  SegmentedField,
} from 'components/SegmentedControl/SegmentedField';
import {TextField} from 'components/TextField';
import type {NewSituationFields} from 'domain/situation';
import {getText} from 'i18n';
import {useNewSituationViewModel} from './useNewSituationViewModel';

interface FormProps {
  onCreate: (fields: NewSituationFields) => void;
}

function NewSituationForm({onCreate}: FormProps): ReactElement {
  const {fields, titleError, opponentError, updateFields, submitForm} =
    useNewSituationViewModel(onCreate);
  const opponentInputRef = useRef<TextInput>(null);
  return (
    <BottomSheetBody
      footer={
        <Button
          variant="primary"
          label={getText('situationList.create')}
          onPress={submitForm}
        />
      }>
      <TextField
        autoFocus
        selectTextOnFocus
        fieldName="title"
        value={fields.title}
        error={titleError}
        nextInputRef={opponentInputRef}
        onChangeText={title => updateFields({title})}
      />
      <TextField
        ref={opponentInputRef}
        autoCapitalize="words"
        fieldName="opponent"
        value={fields.opponent}
        error={opponentError}
        onChangeText={opponent => updateFields({opponent})}
      />
      <SegmentedField
        label={getText('fields.ownColor')}
        segments={createTeamSegments()}
        value={fields.ownColor}
        onChange={ownColor => updateFields({ownColor})}
      />
    </BottomSheetBody>
  );
}

// The form's state is inside the overlay, so its inputs update in the same
// render as the keystroke.
export function NewSituationSheet({
  onCreate,
  onClose,
}: FormProps & {onClose: () => void}): ReactElement {
  return (
    <BottomSheet
      title={getText('situationList.newSituation')}
      onClose={onClose}>
      <NewSituationForm onCreate={onCreate} />
    </BottomSheet>
  );
}
