import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {getText} from 'i18n';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import styles from './styles';

interface Props {
  title: string;
  subtitle?: ReactNode;
  /** Takes the position of the back button. */
  leading?: ReactNode;
  onBack?: () => void;
  /** Trailing actions. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  leading,
  onBack,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      {onBack && (
        <IconButton
          icon="chevron-left"
          label={getText('common.back')}
          onPress={onBack}
        />
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={subtitle ? 1 : undefined}>
          {title}
        </Text>
        {subtitle}
      </View>
      {children}
    </View>
  );
}
