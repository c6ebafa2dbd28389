import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {spacing} from 'theme';
import {FadeInView} from '../FadeInView';
import {Overlay} from '../Overlay';
import {Text} from '../Text';
import styles from './styles';

interface Props {
  title: string;
  message: string;
  onClose: () => void;
  /** The buttons. */
  children: ReactNode;
}

export function Dialog({
  title,
  message,
  onClose,
  children,
}: Props): ReactElement {
  return (
    <Overlay title={title} onClose={onClose}>
      <SafeAreaView pointerEvents="box-none" style={styles.container}>
        <FadeInView offsetY={spacing.md} style={styles.panel}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.body}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="muted">{message}</Text>
          </ScrollView>
          <View style={styles.buttons}>{children}</View>
        </FadeInView>
      </SafeAreaView>
    </Overlay>
  );
}
