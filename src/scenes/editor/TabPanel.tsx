import {memo, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import styles from './styles';

interface Props {
  isVisible: boolean;
  children: ReactNode;
}

/** Mounts when first shown. While hidden it keeps its state, and its children are not updated. */
export const TabPanel = memo(
  function TabPanel({isVisible, children}: Props): ReactElement | null {
    const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
    if (isVisible && !hasBeenVisible) {
      setHasBeenVisible(true);
    }
    return hasBeenVisible ? (
      <View style={isVisible ? styles.panel : styles.hidden}>{children}</View>
    ) : null;
  },
  (previousProps, nextProps) =>
    !previousProps.isVisible && !nextProps.isVisible,
);
