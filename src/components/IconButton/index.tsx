import type {ReactElement} from 'react';
import type {ColorName} from 'theme';
import {Icon, type IconName} from '../Icon';
import {Touchable, type TouchableProps} from '../Touchable';
import styles from './styles';

interface Props extends TouchableProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: 'plain' | 'filled' | 'accent';
  color?: ColorName;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  style,
  onPress,
  ...touchableProps
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[styles[variant], style]}
      onPress={() => onPress()}
      {...touchableProps}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
