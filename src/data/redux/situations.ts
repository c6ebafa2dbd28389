import {
  createSlice,
  original,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {v4 as createId} from 'uuid';
import {deleteCall, insertCall, moveCall, updateCall} from 'domain/calls';
import {continueSituation} from 'domain/continuation';
import type {Point} from 'domain/sheet';
import {
  createSituation,
  duplicateSituation,
  removeSourceLink,
  repairSourceLink,
  updateDetails,
  type CreationContext,
} from 'domain/situation';
import {
  addStone,
  clearStones,
  deleteStone,
  moveStone,
  toggleCandidate,
} from 'domain/stones';
import type {
  CallDetails,
  RecordsById,
  SituationDetails,
  SituationRecord,
  StoneColor,
} from 'domain/types';
import {getCreationContext} from '../creationContext';

export type Snapshot = Pick<SituationRecord, 'stones' | 'calls'>;

interface EditMetadata {
  situationId: string;
  /** The id of the stone or call that the edit adds, if it adds one. */
  newId: string;
  timestamp: string;
}

function insertRecords(state: RecordsById, records: SituationRecord[]): void {
  // A record's source may come after it, so links are checked once all are in.
  for (const record of records) {
    state[record.situation.id] = record;
  }
  for (const record of records) {
    state[record.situation.id] = repairSourceLink(record, state);
  }
}

/** Builds the case reducer of an action `(input)` that adds one record. */
function defineCreation<Input>(
  createRecord: (input: Input, context: CreationContext) => SituationRecord,
) {
  return {
    prepare: (input: Input) => ({
      payload: createRecord(input, getCreationContext()),
    }),
    reducer(
      state: RecordsById,
      {payload: record}: PayloadAction<SituationRecord>,
    ) {
      insertRecords(state, [record]);
    },
  };
}

/** Builds the case reducer of an action `(situationId, payload)` that edits one record. */
function defineEdit<Payload>(
  editRecord: (
    record: SituationRecord,
    payload: Payload,
    newId: string,
  ) => SituationRecord,
) {
  return {
    prepare: (situationId: string, payload: Payload) => ({
      payload,
      meta: {
        situationId,
        newId: createId(),
        timestamp: new Date().toISOString(),
      },
    }),
    reducer(
      state: RecordsById,
      {payload, meta}: PayloadAction<Payload, string, EditMetadata>,
    ) {
      const record = original(state)?.[meta.situationId];
      const editedRecord = record && editRecord(record, payload, meta.newId);
      if (editedRecord && editedRecord !== record) {
        const situation = {
          ...editedRecord.situation,
          updatedAt: meta.timestamp,
        };
        state[meta.situationId] = {...editedRecord, situation};
      }
    },
  };
}

/** Returns undefined unless `action` was built by defineEdit. */
export function getEditedSituationId(
  action: UnknownAction,
): string | undefined {
  return (action.meta as EditMetadata | undefined)?.situationId;
}

function restoreSnapshot(
  record: SituationRecord,
  snapshot: Snapshot,
): SituationRecord {
  return {...record, ...snapshot};
}

const initialState: RecordsById = {};

export const {actions: situationActions, reducer: situationsReducer} =
  createSlice({
    name: 'situations',
    initialState,
    reducers: {
      createSituation: defineCreation(createSituation),
      duplicateSituation: defineCreation(duplicateSituation),
      continueSituation: defineCreation(continueSituation),
      addRecords(state, {payload: records}: PayloadAction<SituationRecord[]>) {
        insertRecords(state, records);
      },
      deleteSituation(state, {payload: situationId}: PayloadAction<string>) {
        for (const record of Object.values(original(state) ?? {})) {
          if (record.situation.duplicatedFromId === situationId) {
            state[record.situation.id] = removeSourceLink(record);
          }
        }
        delete state[situationId];
      },
      updateDetails: defineEdit<Partial<SituationDetails>>(updateDetails),

      addStone: defineEdit<{color: StoneColor; position: Point}>(
        (record, {color, position}, id) =>
          addStone(record, {...position, id, color}),
      ),
      moveStone: defineEdit<{
        stoneId: string;
        position: Point;
        isRepeat?: boolean;
      }>((record, {stoneId, position}) => moveStone(record, stoneId, position)),
      toggleCandidate: defineEdit<string>(toggleCandidate),
      deleteStone: defineEdit<string>(deleteStone),
      clearStones: defineEdit<void>(clearStones),

      insertCall: defineEdit<{details: CallDetails; index: number}>(
        (record, {details, index}, id) =>
          insertCall(record, id, details, index),
      ),
      updateCall: defineEdit<{callId: string; changes: Partial<CallDetails>}>(
        (record, {callId, changes}) => updateCall(record, callId, changes),
      ),
      moveCall: defineEdit<{fromIndex: number; toIndex: number}>(
        (record, {fromIndex, toIndex}) => moveCall(record, fromIndex, toIndex),
      ),
      deleteCall: defineEdit<string>(deleteCall),

      undoEdit: defineEdit<Snapshot>(restoreSnapshot),
      redoEdit: defineEdit<Snapshot>(restoreSnapshot),
    },
  });
