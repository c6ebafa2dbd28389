import {useRef, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {BottomSheet, BottomSheetBody} from 'components/BottomSheet';
import {Button} from 'components/Button';
import {
  createTeamSegments,
  SegmentedField,
} from 'components/SegmentedControl/SegmentedField';
import {TextField} from 'components/TextField';
import {DOUBLES_FORMATIONS} from 'domain/doublesSetup';
import type {NewSituationFields} from 'domain/situation';
import {DISCIPLINES} from 'domain/types';
import {getText} from 'i18n';
import {useNewSituationViewModel} from './useNewSituationViewModel';

interface FormProps {
  onCreate: (fields: NewSituationFields) => void;
}

function NewSituationForm({onCreate}: FormProps): ReactElement {
  const {
    fields,
    titleError,
    opponentError,
    updateFields,
    setDiscipline,
    submitForm,
  } = useNewSituationViewModel(onCreate);
  const {doublesSetup} = fields;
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
      <SegmentedField
        label={getText('situationList.game')}
        segments={DISCIPLINES.map(value => ({
          value,
          label: getText(`game.discipline.${value}`),
        }))}
        value={doublesSetup ? 'mixedDoubles' : 'fourPlayer'}
        onChange={setDiscipline}
      />
      {doublesSetup && (
        <>
          <SegmentedField
            label={getText('fields.hammer')}
            segments={createTeamSegments()}
            value={doublesSetup.hammer}
            onChange={hammer =>
              updateFields({doublesSetup: {...doublesSetup, hammer}})
            }
          />
          <SegmentedField
            label={getText('situationList.powerPlay')}
            segments={DOUBLES_FORMATIONS.map(value => ({
              value,
              label: getText(`situationList.formation.${value}`),
            }))}
            value={doublesSetup.formation}
            onChange={formation =>
              updateFields({doublesSetup: {...doublesSetup, formation}})
            }
          />
        </>
      )}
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
