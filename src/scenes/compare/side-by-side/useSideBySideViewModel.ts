import {listDiagramPositions} from 'components/SheetDiagram/SituationDiagram';
import {
  getEnclosingRegion,
  type Region,
} from 'components/SheetDiagram/viewport';
import {findDifferingStoneIds} from 'domain/comparison';
import {calculateCount, type CountResult} from 'domain/count';
import {isInPlay} from 'domain/sheet';
import type {SituationRecord} from 'domain/types';
import {getText} from 'i18n';

export interface Side {
  record: SituationRecord;
  count: CountResult;
  differingStoneIds: string[];
}

interface SideBySideViewModel {
  sides: Side[];
  /** Shared by both diagrams, so that their houses line up. */
  region: Region;
  differenceText: string;
}

export function useSideBySideViewModel(
  records: SituationRecord[],
): SideBySideViewModel {
  const stoneLists = records.map(record => record.stones.filter(isInPlay));
  const sides = records.map((record, index) => ({
    record,
    count: calculateCount(stoneLists[index]),
    differingStoneIds: findDifferingStoneIds(
      stoneLists[index],
      stoneLists[1 - index],
    ),
  }));
  const differenceCount = Math.max(
    ...sides.map(side => side.differingStoneIds.length),
  );

  return {
    sides,
    region: getEnclosingRegion(records.flatMap(listDiagramPositions)),
    differenceText:
      differenceCount === 0
        ? getText('compare.identical')
        : getText('compare.differences', {count: differenceCount}),
  };
}
