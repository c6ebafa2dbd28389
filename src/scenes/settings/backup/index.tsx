import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {Dialog} from 'components/Dialog';
import {Note} from 'components/Note';
import {ProgressBar} from 'components/ProgressBar';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {getText} from 'i18n';
import styles from '../styles';
import {useBackupViewModel} from './useBackupViewModel';

export function BackupSection(): ReactElement {
  const viewModel = useBackupViewModel();
  const {progress, report, isBookEmpty} = viewModel;
  const isBusy = progress !== null;
  return (
    <Section title={getText('backup.title')}>
      <Text color="muted">{getText('backup.explanation')}</Text>
      <View style={styles.backupButtons}>
        <Button
          icon="tray-arrow-up"
          label={getText('backup.exportBook')}
          disabled={isBusy || isBookEmpty}
          style={styles.backupButton}
          onPress={viewModel.startExport}
        />
        <Button
          icon="tray-arrow-down"
          label={getText('backup.import')}
          disabled={isBusy}
          style={styles.backupButton}
          onPress={viewModel.startImport}
        />
      </View>
      {progress && <ProgressBar {...progress} />}
      {isBookEmpty && !isBusy && <Note text={getText('backup.emptyBook')} />}
      {report && (
        <Dialog {...report} onClose={viewModel.closeReport}>
          <Button
            label={getText('common.ok')}
            style={styles.backupButton}
            onPress={viewModel.closeReport}
          />
        </Dialog>
      )}
    </Section>
  );
}
