import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Header} from 'components/Header';
import {Icon} from 'components/Icon';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {SegmentedControl} from 'components/SegmentedControl';
import {HouseThumbnail} from 'components/SheetDiagram/HouseThumbnail';
import rowStyles from 'components/SituationSummary/styles';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {PLAYBOOK_GROUPS} from 'data/playbook/types';
import {getText} from 'i18n';
import styles from './styles';
import {usePlaybookViewModel} from './usePlaybookViewModel';

export function PlaybookScene(): ReactElement {
  const {group, entries, setGroup, openEntry, goBack} = usePlaybookViewModel();
  return (
    <Screen>
      <Header title={getText('playbook.title')} onBack={goBack} />
      <SegmentedControl
        isTabList
        label={getText('playbook.title')}
        segments={PLAYBOOK_GROUPS.map(value => ({
          value,
          label: getText(`playbook.group.${value}`),
        }))}
        value={group}
        style={styles.tabList}
        onChange={setGroup}
      />
      <ScrollArea key={group} contentContainerStyle={styles.list}>
        {entries.map(({key, record: {situation, stones}}) => (
          <Touchable
            key={key}
            aria-label={`${situation.title}, ${situation.objective}`}
            style={rowStyles.row}
            onPress={() => openEntry(key)}>
            <HouseThumbnail stones={stones} />
            <View style={rowStyles.texts}>
              <Text variant="heading">{situation.title}</Text>
              <Text variant="caption" color="muted">
                {situation.objective}
              </Text>
            </View>
            <View style={styles.chevron}>
              <Icon name="chevron-right" color="muted" />
            </View>
          </Touchable>
        ))}
      </ScrollArea>
    </Screen>
  );
}
