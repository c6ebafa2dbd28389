import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../Text';
import styles from './styles';

interface Props {
  title: string;
  children?: ReactNode;
}

export function Section({title, children}: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.titleRule}>
        <Text role="heading" variant="strong">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
