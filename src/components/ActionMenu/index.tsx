import type {ReactElement} from 'react';
import {BottomSheet, BottomSheetBody} from '../BottomSheet';
import {useDoubleTapGuard} from '../hooks/useDoubleTapGuard';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import styles from './styles';

export interface MenuItem {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

export function ActionMenu({title, items, onClose}: Props): ReactElement {
  const selectItem = useDoubleTapGuard((item: MenuItem) => {
    onClose();
    item.onPress();
  });
  return (
    <BottomSheet title={title} onClose={onClose}>
      <BottomSheetBody>
        {items.map(item => (
          <Touchable
            key={item.label}
            aria-label={item.label}
            disabled={item.isDisabled}
            style={styles.item}
            onPress={() => selectItem(item)}>
            <Icon
              name={item.icon}
              color={item.isDestructive ? 'error' : 'highlight'}
            />
            <Text
              variant="strong"
              color={item.isDestructive ? 'error' : 'text'}>
              {item.label}
            </Text>
          </Touchable>
        ))}
      </BottomSheetBody>
    </BottomSheet>
  );
}
