import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ScrollArea} from 'components/ScrollArea';
import {Section} from 'components/Section';
import {
  createTeamSegments,
  SegmentedField,
} from 'components/SegmentedControl/SegmentedField';
import type {Hammer, Situation} from 'domain/types';
import {getText} from 'i18n';
import {AutosavedTextField} from './AutosavedTextField';
import {IntegerField} from './IntegerField';
import styles from './styles';
import {useDetailsViewModel} from './useDetailsViewModel';

export function DetailsTab({situation}: {situation: Situation}): ReactElement {
  const {bindField} = useDetailsViewModel(situation);
  return (
    <ScrollArea contentContainerStyle={styles.content}>
      <Section title={getText('details.situation')}>
        <AutosavedTextField {...bindField('title')} />
        <AutosavedTextField {...bindField('objective')} />
        <AutosavedTextField {...bindField('opponent')} autoCapitalize="words" />
      </Section>

      <Section title={getText('details.scoreboard')}>
        <View style={styles.fieldRow}>
          <IntegerField {...bindField('endNumber')} />
        </View>
        <View style={styles.fieldRow}>
          <IntegerField {...bindField('ownScore')} />
          <IntegerField {...bindField('oppScore')} />
        </View>
        <SegmentedField
          {...bindField('ownColor')}
          label={getText('fields.ownColor')}
          segments={createTeamSegments()}
        />
        <SegmentedField<Hammer>
          {...bindField('hammer')}
          label={getText('fields.hammer')}
          segments={[
            ...createTeamSegments(),
            {value: 'unknown', label: getText('details.unknownHammer')},
          ]}
        />
      </Section>

      <Section title={getText('details.ice')}>
        <AutosavedTextField
          {...bindField('iceNote')}
          multiline
          returnKeyType="default"
        />
      </Section>
    </ScrollArea>
  );
}
