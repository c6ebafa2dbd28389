import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {gradients} from 'theme';
import {Gradient} from '../Gradient';
import styles from './styles';

interface Props extends ViewProps {
  isFeatured?: boolean;
}

export function Card({
  isFeatured,
  style,
  children,
  ...viewProps
}: Props): ReactElement {
  return (
    <View
      style={[styles.card, isFeatured && styles.featured, style]}
      {...viewProps}>
      {isFeatured && <Gradient stopColors={gradients.featuredCard} />}
      {children}
    </View>
  );
}
