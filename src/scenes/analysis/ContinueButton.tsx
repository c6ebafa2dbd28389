import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Note} from 'components/Note';
import {getMaxStonesPerColor} from 'domain/stones';
import {getText} from 'i18n';
import type {AnalysisViewModel} from './useAnalysisViewModel';

export function ContinueButton({
  viewModel,
}: {
  viewModel: AnalysisViewModel;
}): ReactElement {
  const {continuationBlocker, record, playback} = viewModel;
  const isEndComplete = continuationBlocker === 'endComplete';
  return (
    <>
      {continuationBlocker === 'tooManyStones' && (
        <Note
          text={getText('analysis.tooManyStones', {
            max: getMaxStonesPerColor(record.situation.discipline),
          })}
        />
      )}
      <Button
        icon={isEndComplete ? 'flag-checkered' : 'source-branch'}
        label={getText(
          isEndComplete ? 'analysis.endComplete' : 'analysis.continue',
        )}
        disabled={continuationBlocker !== null || playback.isMidShot}
        onPress={viewModel.continueFromHere}
      />
    </>
  );
}
