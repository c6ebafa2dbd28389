import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {DiscardGuard} from 'components/Dialog/DiscardGuard';
import {Footer} from 'components/Footer';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {TextField} from 'components/TextField';
import type {SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import {useScreenLayout} from 'theme';
import {DeliveryFields} from './DeliveryFields';
import styles from './styles';
import {TargetPicker} from './target-picker';
import {useCallFormViewModel} from './useCallFormViewModel';

interface Props {
  record: SituationRecord;
  callId?: string;
}

export function CallFormScene({record, callId}: Props): ReactElement {
  const viewModel = useCallFormViewModel(record, callId);
  const {details, updateDetails} = viewModel;
  const {isSplit} = useScreenLayout();
  const targetPicker = (
    <TargetPicker
      record={record}
      callIndex={viewModel.callIndex}
      details={details}
      onChange={updateDetails}
    />
  );

  return (
    <Screen isWide={isSplit}>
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
      <View style={styles.panels}>
        {isSplit && (
          <View style={styles.panel}>
            <ScrollArea contentContainerStyle={styles.targetPanel}>
              {targetPicker}
            </ScrollArea>
          </View>
        )}
        <View style={styles.panel}>
          <ScrollArea>
            <DeliveryFields details={details} onChange={updateDetails} />
            {!isSplit && targetPicker}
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
          </ScrollArea>
          <Footer>
            <Button
              variant="primary"
              label={getText('callForm.save')}
              onPress={viewModel.submitForm}
            />
          </Footer>
        </View>
      </View>
      <DiscardGuard
        hasUnsavedInput={viewModel.hasUnsavedInput}
        message={getText('callForm.discardMessage')}
      />
    </Screen>
  );
}
