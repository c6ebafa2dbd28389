import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import styles from './styles';

const SEVERITIES = {
  info: {icon: 'information-outline', color: 'muted', variant: 'caption'},
  warning: {icon: 'alert-outline', color: 'warning', variant: 'label'},
  error: {icon: 'alert-circle-outline', color: 'error', variant: 'label'},
} as const;

export interface NoteProps {
  text: string;
  severity?: keyof typeof SEVERITIES;
  icon?: IconName;
}

/** A short inline message with an icon. */
export function Note({text, severity = 'info', icon}: NoteProps): ReactElement {
  const appearance = SEVERITIES[severity];
  return (
    <View
      accessible
      role={severity === 'info' ? undefined : 'alert'}
      style={styles.note}>
      <View style={styles.icon}>
        <Icon
          name={icon ?? appearance.icon}
          size={16}
          color={appearance.color}
        />
      </View>
      <Text variant={appearance.variant} color={appearance.color}>
        {text}
      </Text>
    </View>
  );
}
