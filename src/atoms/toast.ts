import {atom} from 'jotai';

export const TOAST_DURATION_MS = 5000;

export interface Toast {
  message: string;
}

/** The visible message. Setting another replaces it and restarts the duration. */
export const toastAtom = atom<Toast | null>(null);
