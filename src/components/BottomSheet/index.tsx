import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getText} from 'i18n';
import {spacing} from 'theme';
import {FadeInView} from '../FadeInView';
import {IconButton} from '../IconButton';
import {Overlay} from '../Overlay';
import {Text} from '../Text';
import styles from './styles';

interface Props {
  title: string;
  onClose: () => void;
  /** Renders a BottomSheetBody. */
  children: ReactNode;
}

export function BottomSheet({title, onClose, children}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, {paddingTop: insets.top + spacing.sm}]}>
        <FadeInView
          offsetY={spacing.xxxl}
          style={[styles.panel, {paddingBottom: insets.bottom + spacing.md}]}>
          <View style={styles.titleRow}>
            <Text
              role="heading"
              variant="title"
              numberOfLines={2}
              style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={getText('common.close')}
              onPress={onClose}
            />
          </View>
          {children}
        </FadeInView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

interface BodyProps {
  /** Stays visible while `children` scroll. */
  footer?: ReactElement;
  children: ReactNode;
}

export function BottomSheetBody({footer, children}: BodyProps): ReactElement {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}
