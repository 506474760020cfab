import {
  COMPASS_DIRECTIONS,
  NORTH_YAW_DEG,
} from '@/domain/guidance/compassDirections';
import type {Guidance} from '@/domain/guidance/guidance';
import type {Dimension} from '@/models/dimension';

/** What a player understands from the guide. This is the simulated player's only knowledge of the route. */
export interface Instruction {
  /** A turn from the current facing. Positive is right. */
  turnDeg?: number;
  /** An absolute direction. */
  yawDeg?: number;
  distance?: number;
  portal?: {exitDimension: Dimension; isNew: boolean};
}

function parsePortalInstruction(text: string): Instruction | null {
  const match = /(Enter|Exit to|Build a portal to) the (Nether|Overworld)/.exec(
    text,
  );
  return (
    match && {
      portal: {
        exitDimension: match[2] === 'Nether' ? 'nether' : 'overworld',
        isNew: match[1] === 'Build a portal to',
      },
    }
  );
}

function parseTurn(text: string): number | undefined {
  const match = /Turn (left|right) (\d+) degrees/.exec(text);
  if (match) {
    return Number(match[2]) * (match[1] === 'right' ? 1 : -1);
  }
  return text.includes('Turn around') ? 180 : undefined;
}

/** Interprets an utterance from its text alone. */
export function parseUtterance(text: string): Instruction {
  const directionName = /Head ([a-z-]+)/.exec(text)?.[1];
  const distanceText = /([\d,]+) blocks?/.exec(text)?.[1];
  return (
    parsePortalInstruction(text) ?? {
      turnDeg: parseTurn(text),
      yawDeg: COMPASS_DIRECTIONS.find(({name}) => name === directionName)
        ?.yawDeg,
      distance: distanceText
        ? Number(distanceText.replaceAll(',', ''))
        : undefined,
    }
  );
}

/** Interprets the current step, the arrow and the distance on the Navigate screen. */
export function readScreen(guidance: Guidance): Instruction {
  if (guidance.kind !== 'guiding' || guidance.isPoseStale) {
    return {};
  }
  const {arrowDeg, cueText, headingDeg, legDistance: distance} = guidance;
  const portalInstruction = parsePortalInstruction(
    guidance.steps[guidance.currentStepIndex]?.title ?? '',
  );
  if (portalInstruction) {
    return portalInstruction;
  }
  if (headingDeg === null) {
    return {yawDeg: NORTH_YAW_DEG + arrowDeg, distance};
  }
  return cueText === 'Straight ahead'
    ? {distance}
    : {turnDeg: arrowDeg, distance};
}
