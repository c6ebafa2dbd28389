import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Section} from '../Section';
import {StoneGlyph} from '../Stone/StoneGlyph';
import {Text} from '../Text';
import type {Call} from 'domain/types';
import {
  formatCallLabel,
  formatCallName,
  formatMissToAvoid,
} from 'formatters/call';
import {getText} from 'i18n';
import styles from './styles';

function CallRow({call}: {call: Call}): ReactElement {
  const missToAvoid = formatMissToAvoid(call);
  return (
    <View accessible aria-label={formatCallLabel(call)} style={styles.callRow}>
      <Text variant="strong" color="muted" style={styles.callNumber}>
        {call.order + 1}
      </Text>
      <StoneGlyph color={call.thrower} size={22} />
      <View style={styles.callTexts}>
        <Text>
          <Text variant="strong">{formatCallName(call)}</Text> · {call.purpose}
        </Text>
        {missToAvoid !== null && (
          <Text variant="caption" color="muted">
            {missToAvoid}
          </Text>
        )}
      </View>
    </View>
  );
}

export function CallSheet({calls}: {calls: Call[]}): ReactElement {
  return (
    <Section title={getText('brief.callSheet')}>
      {calls.map(call => (
        <CallRow key={call.id} call={call} />
      ))}
    </Section>
  );
}
