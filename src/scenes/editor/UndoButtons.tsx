import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {
  selectNextSnapshot,
  stepHistory,
  type HistoryDirection,
} from 'data/redux/undoHistory';
import {getText} from 'i18n';
import styles from './styles';

interface Props {
  situationId: string;
}

function HistoryButton({
  situationId,
  direction,
}: Props & {direction: HistoryDirection}): ReactElement {
  const dispatch = useAppDispatch();
  const hasSnapshot = useAppSelector(
    state => selectNextSnapshot(state, situationId, direction) !== undefined,
  );
  return (
    <IconButton
      variant="filled"
      icon={direction}
      label={getText(`editor.${direction}`)}
      disabled={!hasSnapshot}
      onPress={() => dispatch(stepHistory(situationId, direction))}
    />
  );
}

export function UndoButtons({situationId}: Props): ReactElement {
  return (
    <View style={styles.undoButtons}>
      <HistoryButton situationId={situationId} direction="undo" />
      <HistoryButton situationId={situationId} direction="redo" />
    </View>
  );
}
