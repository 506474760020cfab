import type {TripState, TripTransition} from './trip';

/** Returns a transition to `state` that speaks `text`, if there is one. */
export function createTransition(
  state: TripState,
  text: string | null = null,
): TripTransition {
  return {state, effects: text === null ? [] : [{type: 'speak', text}]};
}
