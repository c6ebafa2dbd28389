import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ConfirmDialog} from 'components/Dialog/ConfirmDialog';
import {ShotDiagram} from 'components/SheetDiagram/ShotDiagram';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {joinParts} from 'formatters/text';
import {getText} from 'i18n';
import type {AnalysisViewModel} from '../useAnalysisViewModel';
import styles from './styles';
import {useMissesViewModel} from './useMissesViewModel';

export function MissesPanel({
  analysis,
}: {
  analysis: AnalysisViewModel;
}): ReactElement {
  const viewModel = useMissesViewModel(analysis);
  const {tiles, missText, existingText} = viewModel;
  if (tiles.length === 0) {
    return (
      <Card>
        <Text color="muted">{analysis.noShotMessage}</Text>
      </Card>
    );
  }

  return (
    <>
      <View style={styles.tiles}>
        {tiles.map(
          ({shot, isCostliest, name, countText, isSelected, playMiss}) => (
            <View key={name} style={styles.cell}>
              <Touchable
                aria-label={joinParts(
                  [
                    name,
                    countText,
                    isCostliest ? getText('misses.costliest') : null,
                  ],
                  ', ',
                )}
                aria-selected={isSelected}
                style={[
                  styles.tile,
                  isCostliest && styles.costliestTile,
                  isSelected && styles.selectedTile,
                ]}
                onPress={playMiss}>
                <ShotDiagram
                  stones={shot.outcome.stones}
                  region={viewModel.region}
                  style={styles.diagram}
                />
                <Text variant="label" isCentered>
                  {name}
                </Text>
                <Text variant="caption" color="muted" isCentered>
                  {countText}
                </Text>
                {isCostliest && (
                  <Text variant="label" color="warning" isCentered>
                    {getText('misses.costliest')}
                  </Text>
                )}
              </Touchable>
            </View>
          ),
        )}
      </View>
      {analysis.isEditable && (
        <Button
          icon="alert-outline"
          label={viewModel.actionLabel}
          disabled={missText === existingText}
          onPress={viewModel.requestMissToAvoid}
        />
      )}
      {viewModel.isConfirming && (
        <ConfirmDialog
          title={getText('misses.replaceTitle')}
          message={getText('misses.replaceMessage', {existingText, missText})}
          confirmLabel={getText('misses.replace')}
          onConfirm={viewModel.saveMissToAvoid}
          onClose={viewModel.closeConfirmation}
        />
      )}
    </>
  );
}
