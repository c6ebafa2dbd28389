import {type ReactElement, type ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {Note} from '../Note';
import {Text} from '../Text';
import styles from './styles';

interface Props {
  label: string;
  /** Shown opposite the label. */
  accessory?: ReactNode;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label and inline error around a form control. */
export function Field({
  label,
  accessory,
  error,
  style,
  children,
}: Props): ReactElement {
  useAnnouncement(error ?? '');

  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Text variant="label" color="muted">
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      {error !== undefined && <Note severity="error" text={error} />}
    </View>
  );
}
