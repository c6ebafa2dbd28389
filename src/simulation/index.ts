export {previewMisses, type Miss} from './analysis/misses';
export {createObjective, isRankedByWinProbability} from './analysis/objective';
export {
  sampleOutcomes,
  type OutcomeDistribution,
} from './analysis/outcomeDistribution';
export type {SearchProblem} from './analysis/candidates';
export {searchShots, type Suggestion} from './analysis/search';
export type {Task} from './analysis/task';
export {
  getWinProbability,
  getWinProbabilityAfterEnd,
} from './analysis/winProbability';
export {solveDelivery} from './physics/aim';
export {createIceModel} from './physics/ice';
export {simulateDelivery} from './physics/simulateDelivery';
export type {AimedDelivery, Delivery, IceModel} from './physics/types';
export type {ShotKind} from './shots/classify';
export {previewShot, type ShotPreview} from './shots/preview';
export {
  previewFirstCall,
  previewSequence,
  type Sequence,
} from './shots/sequence';
export {createShotSetup, getShotRequest} from './shots/shot';
export type {Keyframe, Track} from './shots/trace';
