import {useState, type ReactElement} from 'react';
import {Platform, View} from 'react-native';
import {Note} from 'components/Note';
import {Text} from 'components/Text';
import {TextInput} from 'components/TextInput';
import {parseCoordinate} from 'domain/fieldSchemas';
import {formatDecimal} from 'formatters/number';
import {getText} from 'i18n';
import styles from './styles';

interface Props {
  label: string;
  value: number;
  onSubmit: (value: number) => void;
}

export function CoordinateField({label, value, onSubmit}: Props): ReactElement {
  const [draft, setDraft] = useState<{text: string; isInvalid: boolean} | null>(
    null,
  );

  function submitDraft(): void {
    if (!draft) {
      return;
    }
    const coordinate = parseCoordinate(draft.text);
    if (coordinate === null) {
      setDraft({...draft, isInvalid: true});
    } else {
      setDraft(null);
      onSubmit(coordinate);
    }
  }

  return (
    <View style={styles.coordinateField}>
      <View style={[styles.coordinateBox, draft?.isInvalid && styles.invalid]}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <TextInput
          selectTextOnFocus
          aria-label={label}
          autoCorrect={false}
          // The iOS decimal pad has no minus key.
          keyboardType={
            Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'
          }
          value={draft?.text ?? formatDecimal(value, 3)}
          style={styles.coordinateInput}
          onChangeText={text => setDraft({text, isInvalid: false})}
          onSubmitEditing={submitDraft}
          onBlur={submitDraft}
        />
        <Text variant="caption" color="muted" style={styles.unit}>
          {getText('units.meterSymbol')}
        </Text>
      </View>
      {draft?.isInvalid && (
        <Note severity="error" text={getText('house.invalidCoordinate')} />
      )}
    </View>
  );
}
