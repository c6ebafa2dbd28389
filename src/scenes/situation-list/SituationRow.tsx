import {memo, useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type {MenuItem} from 'components/ActionMenu';
import {getAccessibilityActionProps} from 'components/accessibility';
import {Icon} from 'components/Icon';
import {SituationSummary} from 'components/SituationSummary';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import styles from './styles';

export interface RowActions {
  openRecord: (record: SituationRecord) => void;
  openMenu: (record: SituationRecord) => void;
  duplicateRecord: (record: SituationRecord) => void;
  requestDeletion: (record: SituationRecord) => void;
}

interface Props {
  record: SituationRecord;
  updateTimeText: string;
  actions: RowActions;
}

/** Shared by the swipe buttons, the long-press menu and the screen reader. */
export function createRowMenuItems(
  record: SituationRecord,
  actions: RowActions,
): MenuItem[] {
  return [
    {
      icon: 'content-copy',
      label: getText('common.duplicate'),
      onPress: () => actions.duplicateRecord(record),
    },
    {
      icon: 'trash-can-outline',
      label: getText('common.delete'),
      isDestructive: true,
      onPress: () => actions.requestDeletion(record),
    },
  ];
}

export const SituationRow = memo(function SituationRow({
  record,
  updateTimeText,
  actions,
}: Props): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const menuItems = createRowMenuItems(record, actions);

  // The container has a fixed width, so a closed row need not mount its buttons.
  const renderSwipeButtons = (): ReactElement => (
    <View style={styles.swipeButtons}>
      {isSwiped &&
        menuItems.map(item => (
          <Touchable
            key={item.label}
            aria-label={item.label}
            style={[
              styles.swipeButton,
              item.isDestructive && styles.destructiveSwipeButton,
            ]}
            onPress={() => {
              swipeableRef.current?.close();
              item.onPress();
            }}>
            <Icon name={item.icon} size={24} />
            <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
              {item.label}
            </Text>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={40}
      renderRightActions={renderSwipeButtons}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}>
      <View style={styles.rowBackground}>
        <SituationSummary
          record={record}
          caption={updateTimeText}
          onPress={isSwiped ? undefined : () => actions.openRecord(record)}
          onLongPress={isSwiped ? undefined : () => actions.openMenu(record)}
          {...getAccessibilityActionProps(menuItems)}
        />
      </View>
    </Swipeable>
  );
});
