import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/redux/hooks';
import {selectSaveStatus} from 'data/redux/selectors';
import {getText} from 'i18n';
import styles from './styles';

const APPEARANCES = {
  saved: {icon: 'check', color: 'success', textKey: 'editor.saved'},
  saving: {icon: 'sync', color: 'muted', textKey: 'editor.saving'},
  retrying: {icon: 'sync', color: 'warning', textKey: 'editor.saving'},
  failed: {icon: 'alert-outline', color: 'warning', textKey: 'editor.notSaved'},
} as const;

export function SaveIndicator(): ReactElement {
  const {icon, color, textKey} = APPEARANCES[useAppSelector(selectSaveStatus)];
  return (
    <View style={styles.saveIndicator}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color="muted" numberOfLines={1}>
        {getText(textKey)}
      </Text>
    </View>
  );
}
