import {calculateBearing, calculateRelativeTurn} from '../angles';
import {calculateDistance} from '../distance';
import {
  calculateSpeed,
  getElapsedSeconds,
  MAX_READING_GAP_MS,
  ROUNDING_TOLERANCE,
  type TimedReading,
  type Track,
} from './track';

/** Blocks per second. A boat on blue ice, the fastest vehicle, reaches 73. */
export const MAX_SPEED = 80;
/** Blocks per second that a player can gain between two readings. */
const MAX_SPEED_GAIN = 6;
/** A first step that is this many blocks per second faster than the second began at a misread. */
const MAX_INITIAL_SPEED_DROP = 10;
/** Steps of at most this many blocks are smooth in any direction, so a walking player can turn. */
const SHORT_STEP_DISTANCE = 3;
const MIN_PREDICTION_TOLERANCE = 1.75;
const MAX_PREDICTION_TOLERANCE = 4;
/** Extra tolerance per block travelled, for gradual turns and capture time jitter. */
const PREDICTION_TOLERANCE_RATIO = 0.15;
const MAX_ACCELERATION_TURN_DEG = 45;
const VELOCITY_SAMPLE_COUNT = 4;
const MAX_TRACK_LENGTH = 16;

interface TrackFit {
  /** Blocks between the reading and the position predicted at constant velocity. */
  predictionError: number;
  /** Whether the step is short or as predicted, so that any error in it is small. */
  isSmooth: boolean;
  /** Whether the player can have covered the distance by turning or accelerating. */
  isReachable: boolean;
}

/** Returns the distance from reading to where the motion from start to end leads. */
function calculatePredictionError(
  start: TimedReading,
  end: TimedReading,
  reading: TimedReading,
): number {
  const timeRatio =
    getElapsedSeconds(end, reading) / getElapsedSeconds(start, end);
  return calculateDistance(reading, {
    x: end.x + (end.x - start.x) * timeRatio,
    z: end.z + (end.z - start.z) * timeRatio,
  });
}

/** Returns the speed of the fastest step. A step across a sharp turn understates the speed. */
function calculatePeakSpeed(samples: Track): number {
  const speeds = samples.map((sample, index) => {
    const previous = samples[index - 1];
    return previous ? calculateSpeed(previous, sample) : 0;
  });
  return Math.max(...speeds);
}

/**
 * Whether continuation moves away from the end of track fast enough to explain
 * the distance between them. A misread shifts the position but not the speed.
 */
export function isAcceleration(track: Track, continuation: Track): boolean {
  const start = track.at(-1);
  const [first, second] = continuation;
  if (!start || !first || !second) {
    return false;
  }
  const turnDeg = calculateRelativeTurn(
    calculateBearing(first, second),
    calculateBearing(start, first),
  );
  return (
    Math.abs(turnDeg) <= MAX_ACCELERATION_TURN_DEG &&
    calculateDistance(start, first) <=
      calculateSpeed(first, second) * getElapsedSeconds(start, first) +
        ROUNDING_TOLERANCE
  );
}

/** Compares reading with the motion at the end of track. */
export function fitReading(track: Track, reading: TimedReading): TrackFit {
  const last = track.at(-1);
  if (!last) {
    return {predictionError: Infinity, isSmooth: false, isReachable: false};
  }
  const distance = calculateDistance(last, reading);
  const previous = track.at(-2);
  if (!previous) {
    const isReachable = calculateSpeed(last, reading) <= MAX_SPEED;
    return {predictionError: distance, isSmooth: isReachable, isReachable};
  }
  // Several steps average out rounding. The last step alone reflects a turn.
  const first = track.at(-VELOCITY_SAMPLE_COUNT) ?? previous;
  const predictionError = Math.min(
    calculatePredictionError(first, last, reading),
    calculatePredictionError(previous, last, reading),
  );
  const speed = calculatePeakSpeed(track.slice(-VELOCITY_SAMPLE_COUNT));
  const seconds = getElapsedSeconds(last, reading);
  const tolerance = Math.min(
    MAX_PREDICTION_TOLERANCE,
    MIN_PREDICTION_TOLERANCE + speed * seconds * PREDICTION_TOLERANCE_RATIO,
  );
  // After fast movement, a misread can make a long step look short.
  const isShortStep =
    distance <= SHORT_STEP_DISTANCE &&
    predictionError <= 2 * SHORT_STEP_DISTANCE;
  return {
    predictionError,
    isSmooth: isShortStep || predictionError <= tolerance,
    isReachable:
      distance <= (speed + MAX_SPEED_GAIN) * seconds + ROUNDING_TOLERANCE,
  };
}

/** The second sample of a track joins before a speed is known, so the first step is checked against the next. */
function startsWithMisread(track: Track, reading: TimedReading): boolean {
  const [first, second, third] = track;
  if (!first || !second || third) {
    return false;
  }
  return (
    calculateSpeed(first, second) - calculateSpeed(second, reading) >
    MAX_INITIAL_SPEED_DROP
  );
}

export function appendReading(track: Track, reading: TimedReading): Track {
  const last = track.at(-1);
  if (!last || reading.timestamp - last.timestamp > MAX_READING_GAP_MS) {
    return [{...reading, smoothCount: 1}];
  }
  if (startsWithMisread(track, reading)) {
    return appendReading(appendReading([], last), reading);
  }
  const smoothCount = fitReading(track, reading).isSmooth
    ? last.smoothCount + 1
    : 1;
  return [...track, {...reading, smoothCount}].slice(-MAX_TRACK_LENGTH);
}
