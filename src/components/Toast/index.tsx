import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from 'theme';
import {FadeInView} from '../FadeInView';
import {Icon} from '../Icon';
import {Text} from '../Text';
import styles from './styles';

const TOAST_DURATION_MS = 3500;
const ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
} as const;

type Severity = keyof typeof ICONS;
type ShowToast = (message: string, severity: Severity) => void;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast requires a ToastProvider');
});

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{
    message: string;
    severity: Severity;
  } | null>(null);

  const showToast = useCallback<ShowToast>((message, severity) => {
    setToast({message, severity});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          pointerEvents="none"
          style={[styles.container, {marginBottom: insets.bottom}]}>
          <FadeInView
            key={toast.message}
            role="alert"
            offsetY={spacing.md}
            style={styles.toast}>
            <Icon
              name={ICONS[toast.severity]}
              size={20}
              color={toast.severity}
            />
            <Text variant="strong">{toast.message}</Text>
          </FadeInView>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}
