import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {CountBadge} from 'components/Badge/CountBadge';
import {Button} from 'components/Button';
import {CallSummary} from 'components/CallSummary';
import {Card} from 'components/Card';
import {Footer} from 'components/Footer';
import {ScrollArea} from 'components/ScrollArea';
import {SegmentedControl} from 'components/SegmentedControl';
import {ShotDiagram} from 'components/SheetDiagram/ShotDiagram';
import {Text} from 'components/Text';
import type {SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import {useScreenLayout} from 'theme';
import {SideOutcomes} from './SideOutcomes';
import styles from './styles';
import {
  MOMENTS,
  useSideBySideViewModel,
  type Side,
} from './useSideBySideViewModel';

interface Props {
  records: SituationRecord[];
  onOpen: (record: SituationRecord) => void;
}

export function SideBySide({records, onOpen}: Props): ReactElement {
  const viewModel = useSideBySideViewModel(records);
  const {isNarrow} = useScreenLayout();

  // One row for each part keeps the two sides aligned when their texts differ in length.
  const renderRow = (renderCell: (side: Side) => ReactNode): ReactElement => (
    <View style={styles.row}>
      {viewModel.sides.map(side => (
        <View key={side.record.situation.id} style={styles.cell}>
          {renderCell(side)}
        </View>
      ))}
    </View>
  );

  return (
    <>
      <ScrollArea>
        <SegmentedControl
          label={getText('compare.momentSwitch')}
          segments={MOMENTS.map(value => ({
            value,
            label: getText(`compare.moment.${value}`),
          }))}
          value={viewModel.moment}
          onChange={viewModel.setMoment}
        />
        {renderRow(({record, count}) => (
          <View accessible testID="side-heading" style={styles.heading}>
            <Text variant="heading">{record.situation.title}</Text>
            <CountBadge count={count} />
          </View>
        ))}
        {renderRow(({stones, shot, differingStoneIds}) => (
          <ShotDiagram
            stones={stones}
            shot={viewModel.moment === 'now' ? shot : undefined}
            region={viewModel.region}
            highlightedStoneIds={differingStoneIds}
          />
        ))}
        <Text variant="caption" color="muted" isCentered>
          {viewModel.differenceText}
        </Text>
        {renderRow(({record, shot}) => (
          <Card style={[styles.callCard, isNarrow && styles.narrowCard]}>
            <Text variant="label" color="highlight">
              {getText('call.nextRock')}
            </Text>
            {record.calls.length > 0 ? (
              <CallSummary isCompact call={record.calls[0]} />
            ) : (
              <Text color="muted">{getText('call.none')}</Text>
            )}
            {record.calls.length > 0 && !shot && (
              <Text variant="caption" color="muted">
                {getText('compare.noTarget')}
              </Text>
            )}
          </Card>
        ))}
        {renderRow(({shot}) => shot && <SideOutcomes shot={shot} />)}
      </ScrollArea>
      <Footer>
        {renderRow(({record}) => (
          <Button
            label={getText('compare.open')}
            aria-label={getText('compare.openTitle', {
              title: record.situation.title,
            })}
            onPress={() => onOpen(record)}
          />
        ))}
      </Footer>
    </>
  );
}
