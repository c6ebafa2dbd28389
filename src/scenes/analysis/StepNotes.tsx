import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Note} from 'components/Note';
import {getText} from 'i18n';
import type {AnalysisViewModel} from './useAnalysisViewModel';

/** What went wrong at this step, or what the sequence needs in order to go on. */
export function StepNotes({
  viewModel,
}: {
  viewModel: AnalysisViewModel;
}): ReactElement {
  const {warnings, callWithoutTarget, isEditable} = viewModel;
  return (
    <>
      {warnings.map(warning => (
        <Note key={warning} severity="warning" text={warning} />
      ))}
      {callWithoutTarget && <Note text={getText('analysis.noTarget')} />}
      {callWithoutTarget && isEditable && (
        <Button
          icon="map-marker-plus-outline"
          label={getText('callForm.setTarget')}
          onPress={() => viewModel.openCallForm(callWithoutTarget.id)}
        />
      )}
    </>
  );
}
