import type {ReactElement, Ref} from 'react';
import {FlatList, type FlatListProps} from 'react-native';
import type {SituationRecord} from 'domain/types';
import styles from '../ScrollArea/styles';

interface Props extends FlatListProps<SituationRecord> {
  ref?: Ref<FlatList<SituationRecord>>;
}

function getRecordKey(record: SituationRecord): string {
  return record.situation.id;
}

/** Each row holds an SVG, so few rows are kept mounted beyond the visible ones. */
export function RecordList(listProps: Props): ReactElement {
  return (
    <FlatList
      keyExtractor={getRecordKey}
      initialNumToRender={7}
      maxToRenderPerBatch={2}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}
