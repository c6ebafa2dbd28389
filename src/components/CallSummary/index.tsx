import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {CallDetails} from 'domain/types';
import {formatCallName, formatCallWithThrower} from 'formatters/call';
import {getText} from 'i18n';
import {useScreenLayout} from 'theme';
import {Icon} from '../Icon';
import {StoneGlyph} from '../Stone/StoneGlyph';
import {Text} from '../Text';
import styles from './styles';

interface Props {
  call: CallDetails;
  isCompact?: boolean;
}

/** A call's name, purpose and miss to avoid, never truncated. */
export function CallSummary({call, isCompact}: Props): ReactElement {
  const {isNarrow} = useScreenLayout();
  const compactVariant = isNarrow ? 'label' : 'strong';
  const fullVariant = isNarrow ? 'heading' : 'title';
  return (
    <View style={styles.summary}>
      <View style={[styles.nameRow, isCompact && styles.wrapping]}>
        <StoneGlyph color={call.thrower} size={isCompact ? 22 : 28} />
        <Text
          aria-label={formatCallWithThrower(call)}
          variant={isCompact ? compactVariant : fullVariant}>
          {formatCallName(call)}
        </Text>
      </View>
      <Text variant={isCompact ? 'body' : 'strong'}>{call.purpose}</Text>
      {call.missToAvoid.trim() !== '' && (
        <View style={styles.missRow}>
          {!isCompact && (
            <Icon name="alert-outline" size={19} color="warning" />
          )}
          <Text>
            <Text variant="strong" color="warning">
              {getText('call.avoid')}
            </Text>{' '}
            {call.missToAvoid}
          </Text>
        </View>
      )}
    </View>
  );
}
