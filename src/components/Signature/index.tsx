import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Logo} from '../Logo';
import {Text} from '../Text';
import styles from './styles';

export function Signature({text}: {text: string}): ReactElement {
  return (
    <View style={styles.signature}>
      <Logo size={18} />
      <Text variant="label" color="muted">
        {text}
      </Text>
    </View>
  );
}
