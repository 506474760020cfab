import type {Random} from '../createRandom';
import {pickItem} from './randomValues';

const UNREADABLE_FRAME_RATE = 0.2;
const MISREAD_FRAME_RATE = 0.1;
const MISREAD_FRAME_COUNTS = [1, 2, 3];
const MEAN_MISREAD_FRAME_COUNT = 2;
/** The coordinates and the yaw. An error in the pitch or in FC would have no effect. */
const NUMBER_PATTERN = /(?<!FC: )-?\d[\d.]*(?![\d.)])/g;
const DIGITS = [...'0123456789'];

/** Corrupts the text of one number. */
type Corruption = (numberText: string) => string;

function createDigitCorruption(
  digitIndex: number,
  replaceDigit: (digit: string) => string,
): Corruption {
  return numberText => {
    let index = 0;
    return numberText.replace(/\d/g, digit =>
      index++ === digitIndex ? replaceDigit(digit) : digit,
    );
  };
}

/** Returns a random corruption that changes numberText. */
function pickCorruption(random: Random, numberText: string): Corruption {
  const digitIndex = Math.floor(
    random() * numberText.replace(/\D/g, '').length,
  );
  const wrongDigit = pickItem(random, DIGITS);
  const corruptions: Corruption[] = [
    text => text.replace('-', ''),
    text => text.replace('.', ''),
    createDigitCorruption(digitIndex, () => wrongDigit),
    createDigitCorruption(digitIndex, digit => digit + wrongDigit),
    createDigitCorruption(digitIndex, () => ''),
  ];
  return pickItem(
    random,
    corruptions.filter(
      corruptNumber => corruptNumber(numberText) !== numberText,
    ),
  );
}

/** Returns a function that applies one error to the same number of each frame. */
function pickMisread(
  random: Random,
  firstText: string,
): (text: string) => string {
  const [numberIndex, numberText] = pickItem(random, [
    ...(firstText.match(NUMBER_PATTERN) ?? []).entries(),
  ]);
  const corruptNumber = pickCorruption(random, numberText);
  return text => {
    let index = 0;
    return text.replace(NUMBER_PATTERN, match =>
      index++ === numberIndex ? corruptNumber(match) : match,
    );
  };
}

/** Returns a recognizer that loses 20% of frames and misreads 10%, with one error lasting up to three frames. */
export function createNoisyRecognizer(
  random: Random,
): (overlayText: string) => string {
  const misreadStartRate = MISREAD_FRAME_RATE / MEAN_MISREAD_FRAME_COUNT;
  // Frames that repeat an error draw no outcome, so the rates apply to the other frames.
  const drawingFrameRate = 1 - (MISREAD_FRAME_RATE - misreadStartRate);
  let applyMisread = (text: string) => text;
  let remainingFrameCount = 0;

  return overlayText => {
    if (overlayText === '') {
      return '';
    }
    if (remainingFrameCount === 0) {
      const outcome = random() * drawingFrameRate;
      if (outcome < UNREADABLE_FRAME_RATE) {
        return '';
      }
      if (outcome >= UNREADABLE_FRAME_RATE + misreadStartRate) {
        return overlayText;
      }
      applyMisread = pickMisread(random, overlayText);
      remainingFrameCount = pickItem(random, MISREAD_FRAME_COUNTS);
    }
    remainingFrameCount -= 1;
    return applyMisread(overlayText);
  };
}
