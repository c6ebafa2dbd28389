import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import styles from './styles';

interface Props {
  isVisible: boolean;
  children: ReactNode;
}

/** Mounts when first shown, then stays mounted so that its state survives. */
export function TabPanel({isVisible, children}: Props): ReactElement | null {
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) {
    setHasBeenVisible(true);
  }
  return hasBeenVisible ? (
    <View style={isVisible ? styles.panel : styles.hidden}>{children}</View>
  ) : null;
}
