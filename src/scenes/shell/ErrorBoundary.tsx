import {Component, type ReactNode} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';
import {MessageScreen} from 'components/MessageScreen';
import {getText} from 'i18n';
import styles from './styles';

interface State {
  hasError: boolean;
}

/** Sits below the store, so pending edits are still saved after a render error. */
export class ErrorBoundary extends Component<{children: ReactNode}, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <SafeAreaView style={styles.shell}>
        <MessageScreen
          icon="alert-circle-outline"
          title={getText('app.errorTitle')}
          message={getText('app.errorMessage')}
          actionLabel={getText('app.backToBook')}
          onAction={() => this.setState({hasError: false})}
        />
      </SafeAreaView>
    );
  }
}
