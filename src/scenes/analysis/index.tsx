import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Footer} from 'components/Footer';
import {Header} from 'components/Header';
import {Note} from 'components/Note';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {Text} from 'components/Text';
import type {SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import {useScreenLayout} from 'theme';
import {ContinueButton} from './ContinueButton';
import {PlaybackDiagram} from './playback/PlaybackDiagram';
import {Transport} from './playback/Transport';
import {StepNotes} from './StepNotes';
import styles from './styles';
import {useAnalysisViewModel} from './useAnalysisViewModel';

/** `record` need not be in the store; the actions that edit it are then hidden. */
export function AnalysisScene({
  record,
}: {
  record: SituationRecord;
}): ReactElement {
  const viewModel = useAnalysisViewModel(record);
  const {isSplit, isShort} = useScreenLayout();
  const continueButton = <ContinueButton viewModel={viewModel} />;

  return (
    <Screen isWide={isSplit}>
      <Header
        title={getText('analysis.title')}
        subtitle={
          <Text variant="caption" color="muted" numberOfLines={1}>
            {record.situation.title}
          </Text>
        }
        onBack={viewModel.goBack}
      />
      <View style={isSplit ? styles.splitPanels : styles.panel}>
        <View
          style={[styles.diagramPanel, isSplit && styles.splitDiagramPanel]}>
          <PlaybackDiagram playback={viewModel.playback} />
        </View>
        <View style={styles.panel}>
          <ScrollArea contentContainerStyle={isShort && styles.scrollEnd}>
            <Transport playback={viewModel.playback} record={record} />
            <StepNotes viewModel={viewModel} />
            <Note text={getText('shot.estimateNote')} />
            {isShort && continueButton}
          </ScrollArea>
          {!isShort && <Footer>{continueButton}</Footer>}
        </View>
      </View>
    </Screen>
  );
}
