import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {ChipGroup} from 'components/ChipGroup';
import {DiscardGuard} from 'components/Dialog/DiscardGuard';
import {Footer} from 'components/Footer';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {
  createTeamSegments,
  SegmentedField,
} from 'components/SegmentedControl/SegmentedField';
import {TextField} from 'components/TextField';
import {TURNS, WEIGHTS, type SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import styles from './styles';
import {TargetPicker} from './TargetPicker';
import {useCallFormViewModel} from './useCallFormViewModel';

interface Props {
  record: SituationRecord;
  callId?: string;
}

export function CallFormScene({record, callId}: Props): ReactElement {
  const viewModel = useCallFormViewModel(record, callId);
  const {details, updateDetails} = viewModel;
  return (
    <Screen>
      <Header
        title={getText(callId === undefined ? 'call.add' : 'call.edit')}
        leading={
          <IconButton
            icon="close"
            label={getText('common.close')}
            onPress={viewModel.closeForm}
          />
        }
      />
      <ScrollArea>
        <View style={styles.fieldRow}>
          <SegmentedField
            label={getText('callForm.thrower')}
            segments={createTeamSegments()}
            value={details.thrower}
            style={styles.rowField}
            onChange={thrower => updateDetails({thrower})}
          />
          <SegmentedField
            label={getText('callForm.turn')}
            segments={TURNS.map(turn => ({
              value: turn,
              label: getText(`call.turn.${turn}`),
              icon: turn === 'in' ? 'rotate-right' : 'rotate-left',
            }))}
            value={details.turn}
            style={styles.rowField}
            onChange={turn => updateDetails({turn})}
          />
        </View>
        <ChipGroup
          label={getText('callForm.weight')}
          options={WEIGHTS}
          formatOption={weight => getText(`call.weight.${weight}`)}
          value={details.weight}
          onChange={weight => updateDetails({weight})}
        />
        <TextField
          ref={viewModel.purposeInputRef}
          fieldName="purpose"
          value={details.purpose}
          error={viewModel.purposeError}
          nextInputRef={viewModel.missInputRef}
          onChangeText={purpose => updateDetails({purpose})}
        />
        <TextField
          ref={viewModel.missInputRef}
          fieldName="missToAvoid"
          value={details.missToAvoid}
          error={viewModel.missError}
          onChangeText={missToAvoid => updateDetails({missToAvoid})}
        />
        <TargetPicker
          stones={record.stones}
          call={details}
          onChange={viewModel.setTarget}
        />
      </ScrollArea>
      <Footer>
        <Button
          variant="primary"
          label={getText('callForm.save')}
          onPress={viewModel.submitForm}
        />
      </Footer>
      <DiscardGuard
        hasUnsavedInput={viewModel.hasUnsavedInput}
        message={getText('callForm.discardMessage')}
      />
    </Screen>
  );
}
