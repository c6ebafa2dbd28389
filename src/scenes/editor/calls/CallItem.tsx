import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';
import {getAccessibilityActionProps} from 'components/accessibility';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {StoneGlyph} from 'components/Stone/StoneGlyph';
import {Text} from 'components/Text';
import {ThrowerLine} from 'components/ThrowerLine';
import {Touchable, type TouchableProps} from 'components/Touchable';
import type {Call, SituationRecord} from 'domain/types';
import {formatCallLabel, formatCallName} from 'formatters/call';
import {getText} from 'i18n';
import {useServices} from 'services/context';
import {useScreenLayout} from 'theme';
import {NextRockCard} from './NextRockCard';
import styles from './styles';
import type {CallsViewModel} from './useCallsViewModel';

interface Props {
  record: SituationRecord;
  call: Call;
  viewModel: CallsViewModel;
}

export function CallItem({record, call, viewModel}: Props): ReactElement {
  const {haptics} = useServices();
  const {isNarrow} = useScreenLayout();
  const startListDrag = useReorderableDrag();
  const callNumber = call.order + 1;

  function startDrag(): void {
    haptics.playImpact();
    startListDrag();
  }

  const editProps: TouchableProps = {
    'aria-label': formatCallLabel(call),
    onPress: () => viewModel.editCall(call),
    onLongPress: startDrag,
    ...getAccessibilityActionProps(viewModel.createMenuItems(call)),
  };
  const controls = (
    <>
      <IconButton
        icon="dots-vertical"
        color="muted"
        label={getText('calls.options', {number: callNumber})}
        onPress={() => viewModel.openMenu(call)}
      />
      <Touchable
        aria-hidden
        testID="drag-handle"
        style={styles.dragHandle}
        onPressIn={startDrag}>
        <Icon name="drag-horizontal-variant" color="muted" />
      </Touchable>
    </>
  );

  if (call.order === 0) {
    return (
      <NextRockCard
        record={record}
        editProps={editProps}
        controls={controls}
        onAnalyze={viewModel.openAnalysis}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Touchable style={styles.rowBody} {...editProps}>
        <Text variant="strong" color="muted" style={styles.rowNumber}>
          {callNumber}
        </Text>
        <StoneGlyph color={call.thrower} />
        <View style={styles.texts}>
          <ThrowerLine situation={record.situation} callIndex={call.order} />
          <Text variant="strong">{formatCallName(call)}</Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {call.purpose}
          </Text>
        </View>
      </Touchable>
      <View style={!isNarrow && styles.controlRow}>{controls}</View>
    </View>
  );
}
