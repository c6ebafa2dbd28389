import {randomLcg} from 'd3-random';
import {TURNS, WEIGHTS} from 'domain/types';
import {solveDelivery} from 'simulation';
import type {IceModel} from 'simulation';
import {generateStones} from '../../dev/samples/generateBook';

/** Each shot has its own position, and is aimed within 20 cm of one of its stones. */
export function generateShots(
  iceModel: IceModel,
  stoneCount: number,
  shotCount: number,
  seed: number,
) {
  const random = randomLcg(seed);
  return Array.from({length: shotCount}, (_, index) => {
    const stones = generateStones(stoneCount, random);
    const target = stones[0] ?? generateStones(1, random)[0];
    const delivery = solveDelivery(iceModel, {
      turn: TURNS[Math.round(random())],
      isLeftHanded: false,
      weight: WEIGHTS[index % WEIGHTS.length],
      targetX: target.x + 0.4 * random() - 0.2,
      targetY: target.y,
    });
    // Sorted, so that the targeted stone is not always the first one searched.
    return {
      stones: stones.sort((first, second) => first.x - second.x),
      delivery,
    };
  });
}
