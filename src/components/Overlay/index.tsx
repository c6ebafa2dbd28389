import {
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, Keyboard, Pressable, View} from 'react-native';
import {FadeInView} from '../FadeInView';
import {useBackButton} from '../hooks/useBackButton';
import {OverlayContext} from './OverlayProvider';
import styles from './styles';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** While mounted, shows `children` over a scrim that covers the whole app. */
export function Overlay({title, onClose, children}: Props): null {
  const id = useId();
  const setOverlay = useContext(OverlayContext);
  useBackButton(onClose);

  const content: ReactElement = (
    <View
      role="dialog"
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={styles.cover}>
      <FadeInView aria-hidden style={styles.scrim}>
        <Pressable
          tabIndex={-1}
          style={styles.cover}
          onPress={() => onClose()}
        />
      </FadeInView>
      {children}
    </View>
  );

  useLayoutEffect(() => setOverlay(id, content));
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setOverlay(id, null);
  }, [id, setOverlay]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return null;
}
