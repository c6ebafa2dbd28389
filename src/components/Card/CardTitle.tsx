import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../Text';
import styles from './styles';

export function CardTitle({
  title,
  caption,
}: {
  title: string;
  caption?: string;
}): ReactElement {
  return (
    <View style={styles.titleRow}>
      <Text role="heading" variant="strong">
        {title}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      )}
    </View>
  );
}
