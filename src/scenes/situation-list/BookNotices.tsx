import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Note} from 'components/Note';
import {Text} from 'components/Text';
import {getText} from 'i18n';
import styles from './styles';
import type {NoticesViewModel} from './useNoticesViewModel';

export function BookNotices({
  viewModel,
}: {
  viewModel: NoticesViewModel;
}): ReactElement {
  return (
    <View style={styles.notices}>
      {viewModel.loadWarnings.length > 0 && (
        <Card style={styles.loadReport}>
          <View style={styles.loadWarnings}>
            {viewModel.loadWarnings.map(warning => (
              <Note key={warning} severity="warning" text={warning} />
            ))}
          </View>
          <IconButton
            icon="close"
            label={getText('common.dismiss')}
            onPress={viewModel.dismissLoadWarnings}
          />
        </Card>
      )}
      {viewModel.isNoticeVisible && (
        <Card>
          <View style={styles.noticeTitle}>
            <Icon name="information-outline" color="highlight" />
            <Text role="heading" variant="heading">
              {getText('app.noticeTitle')}
            </Text>
          </View>
          <Text variant="caption" color="muted">
            {getText('app.notice')}
          </Text>
          <Button
            label={getText('situationList.acknowledgeNotice')}
            onPress={viewModel.acknowledgeNotice}
          />
        </Card>
      )}
    </View>
  );
}
