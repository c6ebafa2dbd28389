import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {CardTitle} from 'components/Card/CardTitle';
import {OutcomeChart} from 'components/OutcomeChart';
import {Text} from 'components/Text';
import {formatEstimateCaption} from 'formatters/shot';
import {getText} from 'i18n';
import type {AnalysisViewModel} from '../useAnalysisViewModel';
import {WinProbabilityCard} from './WinProbabilityCard';

export function OutcomesPanel({
  analysis,
}: {
  analysis: AnalysisViewModel;
}): ReactElement {
  const {playback, distribution} = analysis;
  const isWaiting = playback.isPlaying && !distribution.result;
  return (
    <>
      <Card>
        <CardTitle
          title={getText('odds.title')}
          caption={formatEstimateCaption(analysis.skillLevel)}
        />
        {playback.calledShot && !isWaiting ? (
          <OutcomeChart {...distribution} />
        ) : (
          <Text color="muted">
            {isWaiting ? getText('odds.waiting') : analysis.noShotMessage}
          </Text>
        )}
      </Card>
      <WinProbabilityCard situation={analysis.record.situation} />
    </>
  );
}
