import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ActionMenu} from 'components/ActionMenu';
import {ConfirmDialog} from 'components/Dialog/ConfirmDialog';
import {IconButton} from 'components/IconButton';
import {ScrollArea} from 'components/ScrollArea';
import {SheetFrame} from 'components/SheetDiagram/SheetFrame';
import {FULL_SHEET_REGION} from 'components/SheetDiagram/viewport';
import {Text} from 'components/Text';
import {countRemainingStones, NEW_STONE_POSITION} from 'domain/stones';
import {STONE_COLORS, type SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import {AddStoneButton} from './AddStoneButton';
import {Board} from './board';
import {CountBanner} from './CountBanner';
import {NudgePanel} from './nudge-panel';
import styles from './styles';
import {useHouseViewModel} from './useHouseViewModel';

interface Props {
  record: SituationRecord;
  isVisible: boolean;
}

export function HouseTab({record, isVisible}: Props): ReactElement {
  const viewModel = useHouseViewModel(record, isVisible);
  const {count, selectedStone, menuStone, stoneActions} = viewModel;
  return (
    <ScrollArea contentContainerStyle={styles.content}>
      <CountBanner situation={record.situation} count={count} />

      <View style={styles.boardArea}>
        <SheetFrame
          testID="board"
          region={FULL_SHEET_REGION}
          style={styles.boardFrame}>
          {viewport => (
            <Board
              viewport={viewport}
              stones={record.stones}
              lyingStoneIds={count.lyingStoneIds}
              selectedStoneId={selectedStone?.id}
              actions={stoneActions}
            />
          )}
        </SheetFrame>
        {record.stones.length === 0 && (
          <View pointerEvents="none" style={styles.hint}>
            <Text variant="label" isCentered>
              {getText('house.emptyHint')}
            </Text>
          </View>
        )}
        <View style={styles.leftControls}>
          <IconButton
            variant="filled"
            icon="delete-sweep-outline"
            label={getText('house.clear')}
            disabled={record.stones.length === 0}
            onPress={viewModel.requestClear}
          />
        </View>
      </View>

      {selectedStone && (
        <NudgePanel
          key={selectedStone.id}
          stone={selectedStone}
          actions={stoneActions}
        />
      )}

      <View style={styles.toolbar}>
        {STONE_COLORS.map(color => (
          <AddStoneButton
            key={color}
            color={color}
            remainingCount={countRemainingStones(record, color)}
            onPress={() => stoneActions.addStone(color, NEW_STONE_POSITION)}
          />
        ))}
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
