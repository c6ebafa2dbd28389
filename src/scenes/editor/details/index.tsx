import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Note} from 'components/Note';
import {ScrollArea} from 'components/ScrollArea';
import {Section} from 'components/Section';
import {
  createTeamSegments,
  SegmentedField,
} from 'components/SegmentedControl/SegmentedField';
import {hasUntiedExtraEnd, STONES_PER_END} from 'domain/game';
import {SCHEDULED_END_COUNTS, type Hammer, type Situation} from 'domain/types';
import {formatDiscipline} from 'formatters/game';
import {formatFeet, formatSeconds} from 'formatters/number';
import {joinParts} from 'formatters/text';
import {getText} from 'i18n';
import {AutosavedTextField} from './AutosavedTextField';
import {IceSlider} from './IceSlider';
import {IntegerField} from './IntegerField';
import styles from './styles';
import {useDetailsViewModel} from './useDetailsViewModel';

export function DetailsTab({situation}: {situation: Situation}): ReactElement {
  const {bindField} = useDetailsViewModel(situation);
  const nextStoneBinding = bindField('nextStoneNumber');
  return (
    <ScrollArea contentContainerStyle={styles.content}>
      <Section title={getText('details.situation')}>
        <AutosavedTextField {...bindField('title')} />
        <AutosavedTextField {...bindField('objective')} />
        <AutosavedTextField {...bindField('opponent')} autoCapitalize="words" />
      </Section>

      <Section
        title={joinParts([
          getText('details.scoreboard'),
          formatDiscipline(situation),
        ])}>
        <View style={styles.fieldRow}>
          <IntegerField {...bindField('endNumber')} />
          <IntegerField
            {...nextStoneBinding}
            max={STONES_PER_END[situation.discipline]}
            onClear={() => nextStoneBinding.onChange(null)}
          />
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
        <SegmentedField
          {...bindField('scheduledEndCount')}
          label={getText('details.gameLength')}
          segments={SCHEDULED_END_COUNTS.map(value => ({
            value,
            label: getText('details.endCount', {number: value}),
          }))}
        />
        {hasUntiedExtraEnd(situation) && (
          <Note text={getText('details.untiedExtraEnd')} />
        )}
      </Section>

      <Section title={getText('details.ice')}>
        <IceSlider
          {...bindField('drawTimeSeconds')}
          formatValue={formatSeconds}
        />
        <IceSlider {...bindField('curlMeters')} formatValue={formatFeet} />
        <AutosavedTextField
          {...bindField('iceNote')}
          multiline
          returnKeyType="default"
        />
      </Section>
    </ScrollArea>
  );
}
