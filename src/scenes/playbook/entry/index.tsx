import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {CallSheet} from 'components/CallSheet';
import {Footer} from 'components/Footer';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {ShotDiagram} from 'components/SheetDiagram/ShotDiagram';
import {Text} from 'components/Text';
import {ThrowerLine} from 'components/ThrowerLine';
import {formatGameState} from 'formatters/game';
import {getText} from 'i18n';
import type {SceneProps} from '../../routes';
import styles from './styles';
import {useEntryViewModel} from './useEntryViewModel';

export function PlaybookEntryScene({
  route,
}: SceneProps<'PlaybookEntry'>): ReactElement {
  const {record, shot, isAdded, playEntry, addToBook, openCopy, goBack} =
    useEntryViewModel(route.params.entryKey);
  return (
    <Screen>
      <Header title={record.situation.title} onBack={goBack} />
      <ScrollArea>
        <View>
          <Text variant="strong" color="highlight">
            {formatGameState(record.situation)}
          </Text>
          <ThrowerLine situation={record.situation} callIndex={0} />
        </View>
        <ShotDiagram isFullWidth stones={record.stones} shot={shot} />
        <Text>
          {getText(`playbook.entries.${route.params.entryKey}.explanation`)}
        </Text>
        <CallSheet calls={record.calls} />
      </ScrollArea>
      <Footer>
        <View style={styles.actions}>
          <Button
            icon="play"
            label={getText('analysis.play')}
            style={styles.action}
            onPress={playEntry}
          />
          <Button
            variant="primary"
            label={getText(isAdded ? 'playbook.openCopy' : 'playbook.add')}
            style={styles.action}
            onPress={isAdded ? openCopy : addToBook}
          />
        </View>
      </Footer>
    </Screen>
  );
}
