import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Logo} from 'components/Logo';
import {ProgressBar} from 'components/ProgressBar';
import {Text} from 'components/Text';
import {getText} from 'i18n';
import styles from './styles';

/** The logo has the size and position that it has on the native launch screen. */
export function LaunchScreen({progress}: {progress: number}): ReactElement {
  return (
    <View style={styles.launch}>
      <View style={styles.launchHalf} />
      <Logo size={96} />
      <View style={styles.launchHalf}>
        <Text variant="display" isCentered>
          {getText('app.name')}
        </Text>
        {progress > 0 && (
          <ProgressBar label={getText('app.loading')} fraction={progress} />
        )}
      </View>
    </View>
  );
}
