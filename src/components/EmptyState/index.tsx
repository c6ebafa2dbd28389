import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import styles from './styles';

interface Props {
  illustration: IconName | ReactElement;
  title: string;
  message: string;
  /** The actions that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      {typeof illustration === 'string' ? (
        <View style={styles.iconFrame}>
          <Icon name={illustration} size={36} color="highlight" />
        </View>
      ) : (
        illustration
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="muted" isCentered>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
