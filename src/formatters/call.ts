import type {Call, CallDetails} from 'domain/types';
import {getText} from 'i18n';
import {joinParts} from './text';

/** Example: "In-turn draw". */
export function formatCallName({
  turn,
  weight,
  isLeftHanded,
}: Pick<CallDetails, 'turn' | 'weight' | 'isLeftHanded'>): string {
  const name = getText(`call.name.${turn}`, {
    weight: getText(`call.weightInName.${weight}`),
  });
  return isLeftHanded ? getText('call.leftHandedName', {name}) : name;
}

export function formatCallWithThrower(call: CallDetails): string {
  return `${getText(`color.${call.thrower}`)} · ${formatCallName(call)}`;
}

export function formatMissToAvoid(call: CallDetails): string | null {
  const miss = call.missToAvoid.trim();
  return miss === '' ? null : getText('call.avoidMiss', {miss});
}

/** The spoken label of a call. */
export function formatCallLabel(call: Call): string {
  return joinParts(
    [
      getText('call.number', {number: call.order + 1}),
      formatCallWithThrower(call),
      call.purpose,
      formatMissToAvoid(call),
    ],
    ', ',
  );
}
