export {solveDelivery, type ShotRequest} from './physics/aim';
export {createIceModel} from './physics/ice';
export {simulateDelivery} from './physics/simulateDelivery';
export type {AimedDelivery, Delivery, IceModel} from './physics/types';
export {previewShot, type ShotPreview} from './shots/preview';
export {
  previewFirstCall,
  previewSequence,
  type Sequence,
} from './shots/sequence';
export {createShotSetup, getShotRequest} from './shots/shot';
export type {Keyframe, Track} from './shots/trace';
