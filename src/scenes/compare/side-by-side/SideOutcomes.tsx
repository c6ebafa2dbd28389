import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {CardTitle} from 'components/Card/CardTitle';
import {OutcomeChart} from 'components/OutcomeChart';
import {useSetting} from 'data/redux/useSetting';
import {formatEstimateCaption} from 'formatters/shot';
import {getText} from 'i18n';
import type {ShotPreview} from 'simulation';
import {useOutcomeDistribution} from '../../useOutcomeDistribution';
import styles from './styles';

export function SideOutcomes({shot}: {shot: ShotPreview}): ReactElement {
  const [skillLevel] = useSetting('skillLevel');
  const distribution = useOutcomeDistribution(shot);
  return (
    <Card style={styles.callCard}>
      <CardTitle
        title={getText('analysis.tab.outcomes')}
        caption={formatEstimateCaption(skillLevel)}
      />
      <OutcomeChart {...distribution} />
    </Card>
  );
}
