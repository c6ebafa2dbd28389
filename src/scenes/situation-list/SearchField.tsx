import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {TextInput} from 'components/TextInput';
import {getText} from 'i18n';
import styles from './styles';

interface Props {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({query, onChange}: Props): ReactElement {
  const label = getText('situationList.search');
  return (
    <View style={styles.searchField}>
      <Icon name="magnify" color="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        style={styles.searchInput}
        onChangeText={onChange}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={getText('situationList.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
