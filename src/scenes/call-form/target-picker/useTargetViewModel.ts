import {useMemo, useState} from 'react';
import {useAnnouncement} from 'components/hooks/useAnnouncement';
import {useStableCallback} from 'components/hooks/useStableCallback';
import type {NoteProps} from 'components/Note';
import {FINE_STEP_METERS} from 'components/NudgePad/useNudges';
import {
  getDiagramRegion,
  IN_PLAY_REGION,
  type Region,
} from 'components/SheetDiagram/regions';
import {getTarget, isHittingWeight} from 'domain/calls';
import {calculateScore, type Score} from 'domain/count';
import {isEndComplete} from 'domain/game';
import {clampToSheet, type Point} from 'domain/sheet';
import type {
  CallDetails,
  SheetStone,
  Situation,
  SituationRecord,
} from 'domain/types';
import {formatCount} from 'formatters/count';
import {formatHit, formatShotWarning} from 'formatters/shot';
import {formatZoneAndSide} from 'formatters/stone';
import {joinParts} from 'formatters/text';
import {getText} from 'i18n';
import {
  createShotSetup,
  getShotRequest,
  previewSequence,
  previewShot,
  type ShotPreview,
} from 'simulation';

/** Changes the thickness of a hit by about 7% of a stone. */
const THICKNESS_STEP_METERS = 0.02;

export interface TargetPickerProps {
  record: SituationRecord;
  callIndex: number;
  details: CallDetails;
  onChange: (changes: Partial<CallDetails>) => void;
}

export interface TargetViewModel {
  /** The position that the earlier calls leave. */
  stones: SheetStone[];
  shot: ShotPreview | undefined;
  target: Point | null;
  count: Score;
  region: Region;
  isExpanded: boolean;
  nudgeStepMeters: number;
  notes: NoteProps[];
  suggestedPurpose: string | null;
  setIsExpanded: (isExpanded: boolean) => void;
  setTarget: (position: Point | null) => void;
  tapPosition: (position: Point, touchedStone: Point | null) => void;
  applySuggestedPurpose: () => void;
}

function createShotNote(shot: ShotPreview | undefined): NoteProps {
  if (!shot) {
    return {text: getText('callForm.targetHint')};
  }
  const warning = formatShotWarning(shot);
  return warning === null
    ? {
        icon: 'crosshairs',
        text: formatHit(shot) ?? formatZoneAndSide(shot.markerPosition),
      }
    : {severity: 'warning', text: warning};
}

/** Depends on the delivery fields only, so that typing the purpose runs no simulation. */
function useDraftShot(
  situation: Situation,
  stones: SheetStone[],
  callIndex: number,
  {thrower, turn, isLeftHanded, weight, targetX, targetY}: CallDetails,
): ShotPreview | undefined {
  return useMemo(() => {
    const request = getShotRequest({
      turn,
      isLeftHanded,
      weight,
      targetX,
      targetY,
    });
    return request
      ? previewShot(
          createShotSetup(situation, stones, callIndex, thrower),
          request,
        )
      : undefined;
  }, [
    callIndex,
    isLeftHanded,
    situation,
    stones,
    targetX,
    targetY,
    thrower,
    turn,
    weight,
  ]);
}

/** Grows to keep the target in view but never shrinks, which would move the ice under a drag. */
function useGrowingRegion(
  requiredRegion: Region,
  target: Point | null,
): Region {
  const [region, setRegion] = useState(requiredRegion);
  if (target && (target.y > region.maxY || target.y < region.minY)) {
    setRegion({
      ...region,
      minY: Math.min(region.minY, requiredRegion.minY),
      maxY: Math.max(region.maxY, requiredRegion.maxY),
    });
  }
  return region;
}

export function useTargetViewModel({
  record,
  callIndex,
  details,
  onChange,
}: TargetPickerProps): TargetViewModel {
  const {positions, shots} = useMemo(
    () => previewSequence(record, callIndex),
    [callIndex, record],
  );
  const playedCount = shots.length;
  const stones = positions[playedCount];
  const target = getTarget(details);
  const shot = useDraftShot(record.situation, stones, callIndex, details);
  const count = calculateScore(shot?.outcome.stones ?? stones);
  const isHit = isHittingWeight(details.weight);

  const [expansionChoice, setIsExpanded] = useState<boolean>();
  const isExpanded = expansionChoice ?? details.weight === 'guard';
  const region = useGrowingRegion(getDiagramRegion(stones, [shot]), target);

  const notes = [createShotNote(shot)];
  if (isEndComplete(record.situation, callIndex)) {
    notes.push({text: getText('calls.tooManyCalls')});
  } else if (playedCount < callIndex) {
    notes.push({
      text: getText('callForm.earlierCallWithoutTarget', {
        number: playedCount + 1,
      }),
    });
  }
  useAnnouncement(joinParts([notes[0].text, formatCount(count)]));

  const [appliedSuggestion, setAppliedSuggestion] = useState('');
  const shotName = shot?.kind ? getText(`shot.kind.${shot.kind}`) : null;
  const suggestedPurpose =
    shotName !== null && !details.purpose.includes(shotName) ? shotName : null;

  const setTarget = useStableCallback((position: Point | null) => {
    const nextTarget = position && clampToSheet(position);
    onChange({targetX: nextTarget?.x ?? null, targetY: nextTarget?.y ?? null});
  });

  return {
    stones,
    shot,
    target,
    count,
    region: isExpanded ? {...region, maxY: IN_PLAY_REGION.maxY} : region,
    isExpanded,
    nudgeStepMeters: isHit ? THICKNESS_STEP_METERS : FINE_STEP_METERS,
    notes,
    suggestedPurpose,
    setIsExpanded,
    setTarget,
    // A path through a stone's center is a nose hit.
    tapPosition: (position, touchedStone) =>
      setTarget(isHit && touchedStone ? touchedStone : position),
    applySuggestedPurpose: () => {
      // An earlier suggestion is replaced, but typed text is kept.
      const typedText =
        details.purpose === appliedSuggestion ? null : details.purpose;
      setAppliedSuggestion(suggestedPurpose ?? '');
      onChange({purpose: joinParts([suggestedPurpose, typedText])});
    },
  };
}
