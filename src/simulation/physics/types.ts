import type {Rotation} from 'domain/calls';
import type {IceCoefficients, PathTable} from './pathTable';

export interface IceModel extends IceCoefficients, PathTable {
  pathOffsets: number[];
  /** Bounds the acceleration of a stone whose timeScale is 1, in m/s². */
  maxAcceleration: number;
}

export interface Delivery {
  /** In m/s. */
  releaseSpeed: number;
  /** About the hack, from the center line toward +x. */
  releaseAngleRadians: number;
  rotation: Rotation;
}

export interface AimedDelivery extends Delivery {
  /** Where the broom stands on the tee line, in meters. */
  broomX: number;
  hogToHogSeconds: number;
}
