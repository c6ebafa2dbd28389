import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ActionMenu} from 'components/ActionMenu';
import {ConfirmDialog} from 'components/Dialog/ConfirmDialog';
import {Note} from 'components/Note';
import {ScrollArea} from 'components/ScrollArea';
import {Text} from 'components/Text';
import {ThrowerLine} from 'components/ThrowerLine';
import {countRemainingStones} from 'domain/stones';
import {STONE_COLORS, type SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import {UndoButtons} from '../UndoButtons';
import {AddStoneButton} from './AddStoneButton';
import {Board} from './board';
import {BoardControls} from './BoardControls';
import {CountBanner} from './CountBanner';
import {NudgePanel} from './nudge-panel';
import styles from './styles';
import {useHouseViewModel} from './useHouseViewModel';

interface Props {
  record: SituationRecord;
  isVisible: boolean;
}

export function HouseTab({record, isVisible}: Props): ReactElement {
  const {situation, stones} = record;
  const viewModel = useHouseViewModel(record, isVisible);
  const {selectedStone, menuStone, stoneActions, ruleHint} = viewModel;
  return (
    <ScrollArea contentContainerStyle={styles.content}>
      <View>
        <CountBanner
          record={record}
          count={viewModel.count}
          drag={viewModel.drag}
        />
        <View style={styles.gameRow}>
          <ThrowerLine situation={situation} callIndex={0} />
          {ruleHint && <Note {...ruleHint} />}
        </View>
      </View>

      <View
        ref={viewModel.boardRef}
        testID="board"
        style={styles.boardFrame}
        onLayout={viewModel.handleBoardLayout}>
        {viewModel.isBoardMeasured && (
          <Board stones={stones} viewModel={viewModel} />
        )}
        {stones.length === 0 && (
          <View pointerEvents="none" style={styles.hint}>
            <Text variant="label" isCentered>
              {getText('house.emptyHint')}
            </Text>
          </View>
        )}
        <BoardControls hasStones={stones.length > 0} viewModel={viewModel} />
      </View>

      {selectedStone && (
        <NudgePanel stone={selectedStone} actions={stoneActions} />
      )}

      <View style={styles.toolbar}>
        {STONE_COLORS.map(color => (
          <AddStoneButton
            key={color}
            color={color}
            remainingCount={countRemainingStones(record, color)}
            viewModel={viewModel}
          />
        ))}
        <UndoButtons situationId={situation.id} />
      </View>

      {menuStone && (
        <ActionMenu
          title={getText(`stone.${menuStone.color}`)}
          items={stoneActions.createMenuItems(menuStone)}
          onClose={viewModel.closeOverlay}
        />
      )}
      {viewModel.isConfirmingClear && (
        <ConfirmDialog
          title={getText('house.clearTitle')}
          message={getText('house.clearMessage')}
          confirmLabel={getText('house.clear')}
          onConfirm={viewModel.clearStones}
          onClose={viewModel.closeOverlay}
        />
      )}
    </ScrollArea>
  );
}
