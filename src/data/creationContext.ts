import {v4 as createId} from 'uuid';
import type {CreationContext} from 'domain/situation';

export function getCreationContext(): CreationContext {
  return {createId, timestamp: new Date().toISOString()};
}
