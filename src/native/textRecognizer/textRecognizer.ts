import type {TextRecognizer} from '@/services/TextRecognizer';

import {detectTextFragments} from './detectTextFragments';
import {joinTextFragments} from './joinTextFragments';

export const textRecognizer: TextRecognizer = {
  recognizeText: async imagePath =>
    joinTextFragments(await detectTextFragments(imagePath)),
};
