import type {ReactElement} from 'react';
import {View} from 'react-native';
import {BottomSheet, BottomSheetBody} from 'components/BottomSheet';
import {Footer} from 'components/Footer';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {Note} from 'components/Note';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {SegmentedControl} from 'components/SegmentedControl';
import {SkillLevelField} from 'components/SkillLevelField';
import {Text} from 'components/Text';
import type {SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import {useScreenLayout} from 'theme';
import {ContinueButton} from './ContinueButton';
import {MissesPanel} from './misses';
import {OutcomesPanel} from './outcomes';
import {PlaybackDiagram} from './playback/PlaybackDiagram';
import {Transport} from './playback/Transport';
import {StepNotes} from './StepNotes';
import styles from './styles';
import {SuggestionsPanel} from './suggestions';
import {ANALYSIS_TABS, useAnalysisViewModel} from './useAnalysisViewModel';

/** `record` need not be in the store; the actions that edit it are then hidden. */
export function AnalysisScene({
  record,
}: {
  record: SituationRecord;
}): ReactElement {
  const viewModel = useAnalysisViewModel(record);
  const {playback, activeTab} = viewModel;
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
        onBack={viewModel.goBack}>
        <IconButton
          icon="tune-variant"
          label={getText('skill.title')}
          onPress={() => viewModel.setIsChoosingSkill(true)}
        />
      </Header>
      <View style={isSplit ? styles.splitPanels : styles.panel}>
        <View
          style={[styles.diagramPanel, isSplit && styles.splitDiagramPanel]}>
          <PlaybackDiagram
            playback={playback}
            scatterPositions={viewModel.scatterPositions}
          />
        </View>
        <View style={styles.panel}>
          <ScrollArea contentContainerStyle={isShort && styles.scrollEnd}>
            <Transport playback={playback} record={record} />
            <StepNotes viewModel={viewModel} />
            <SegmentedControl
              isTabList
              label={getText('analysis.title')}
              segments={ANALYSIS_TABS.map(tab => ({
                value: tab,
                label: getText(`analysis.tab.${tab}`),
              }))}
              value={activeTab}
              onChange={viewModel.selectTab}
            />
            {activeTab === 'outcomes' && <OutcomesPanel analysis={viewModel} />}
            {activeTab === 'misses' && <MissesPanel analysis={viewModel} />}
            <SuggestionsPanel
              analysis={viewModel}
              isVisible={activeTab === 'suggestions'}
            />
            <Note text={getText('shot.estimateNote')} />
            {isShort && continueButton}
          </ScrollArea>
          {!isShort && <Footer>{continueButton}</Footer>}
        </View>
      </View>

      {viewModel.isChoosingSkill && (
        <BottomSheet
          title={getText('skill.question')}
          onClose={() => viewModel.setIsChoosingSkill(false)}>
          <BottomSheetBody>
            <SkillLevelField
              value={viewModel.skillLevel}
              onChange={viewModel.selectSkillLevel}
            />
          </BottomSheetBody>
        </BottomSheet>
      )}
    </Screen>
  );
}
