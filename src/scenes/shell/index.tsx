import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button} from 'components/Button';
import {MessageScreen} from 'components/MessageScreen';
import {Note} from 'components/Note';
import {BoardOrientationContext} from 'components/SheetDiagram/orientation';
import {getText} from 'i18n';
import {LaunchScreen} from './LaunchScreen';
import styles from './styles';
import {useShellViewModel} from './useShellViewModel';

interface Props {
  onRetryLoad: () => void;
  /** Rendered once the book has loaded. */
  children: ReactNode;
}

/** Surrounds every scene with the safe area and the state of storage. */
export function Shell({onRetryLoad, children}: Props): ReactElement {
  const viewModel = useShellViewModel();
  return (
    <SafeAreaView style={styles.shell}>
      {viewModel.hasSaveFailed && (
        <View style={styles.saveWarning}>
          <Note severity="warning" text={getText('app.saveWarning')} />
          <Button
            variant="pill"
            label={getText('common.retry')}
            onPress={viewModel.retrySave}
          />
        </View>
      )}
      {viewModel.loadStatus === 'loading' && (
        <LaunchScreen progress={viewModel.loadProgress} />
      )}
      {viewModel.loadStatus === 'loaded' && (
        <BoardOrientationContext value={viewModel.boardOrientation}>
          {children}
        </BoardOrientationContext>
      )}
      {viewModel.loadStatus === 'failed' && (
        <MessageScreen
          icon="book-alert-outline"
          title={getText('app.loadErrorTitle')}
          message={getText('app.loadErrorMessage')}
          actionLabel={getText('common.retry')}
          onAction={onRetryLoad}
        />
      )}
    </SafeAreaView>
  );
}
