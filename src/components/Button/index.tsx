import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {colors, gradients} from 'theme';
import {Gradient} from '../Gradient';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable, type TouchableProps} from '../Touchable';
import styles from './styles';

const VARIANTS = {
  primary: {
    textVariant: 'heading',
    labelColor: 'primaryLabel',
    iconColor: 'primaryLabel',
  },
  secondary: {textVariant: 'strong', labelColor: 'text', iconColor: 'text'},
  destructive: {textVariant: 'strong', labelColor: 'text', iconColor: 'text'},
  pill: {textVariant: 'strong', labelColor: 'text', iconColor: 'highlight'},
} as const;

interface Props extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  variant = 'secondary',
  icon,
  isBusy = false,
  style,
  onPress,
  ...touchableProps
}: Props): ReactElement {
  const {textVariant, labelColor, iconColor} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
      onPress={isBusy ? undefined : () => onPress()}
      {...touchableProps}>
      {variant === 'primary' && <Gradient stopColors={gradients.primary} />}
      {isBusy && <ActivityIndicator aria-hidden color={colors[iconColor]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={iconColor} />}
      <Text variant={textVariant} color={labelColor} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}
