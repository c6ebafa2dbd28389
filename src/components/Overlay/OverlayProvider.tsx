import {
  createContext,
  useCallback,
  useState,
  type Context,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import styles from './styles';

/** Passing null as `content` removes the overlay. */
type SetOverlay = (id: string, content: ReactElement | null) => void;

export const OverlayContext: Context<SetOverlay> = createContext<SetOverlay>(
  () => {
    throw new Error('Overlay requires an OverlayProvider');
  },
);

/**
 * Draws overlays above the navigator. Modal is not used, because iOS drops a
 * modal or a share sheet that opens while another modal is closing, which
 * happens whenever a menu item opens one.
 */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [overlays, setOverlays] = useState(new Map<string, ReactElement>());

  const setOverlay = useCallback<SetOverlay>((id, content) => {
    setOverlays(currentOverlays => {
      const nextOverlays = new Map(currentOverlays);
      if (content) {
        nextOverlays.set(id, content);
      } else {
        nextOverlays.delete(id);
      }
      return nextOverlays;
    });
  }, []);

  return (
    <OverlayContext value={setOverlay}>
      <View
        aria-hidden={overlays.size > 0}
        collapsable={false}
        style={styles.content}>
        {children}
      </View>
      {[...overlays].map(([id, content], index) => (
        <View
          key={id}
          aria-hidden={index < overlays.size - 1}
          collapsable={false}
          style={styles.cover}>
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}
