import {useRef} from 'react';

/**
 * Wraps a submit handler so that a double tap saves once. Calls are ignored
 * while `submitValues` is pending, and permanently after it returns true.
 */
export function useSingleSubmit<Values>(
  submitValues: (values: Values) => boolean | Promise<boolean>,
) {
  const isLockedRef = useRef(false);
  return async (values: Values) => {
    if (!isLockedRef.current) {
      isLockedRef.current = true;
      isLockedRef.current = await submitValues(values);
    }
  };
}
