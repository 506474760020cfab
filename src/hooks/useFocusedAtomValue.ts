import {useFocusEffect} from '@react-navigation/native';
import {type Atom, useStore} from 'jotai';
import {useCallback, useState} from 'react';

/** Like `useAtomValue`, but a screen covered by another does not re-render on changes. */
export function useFocusedAtomValue<Value>(sourceAtom: Atom<Value>): Value {
  const store = useStore();
  const [value, setValue] = useState(() => store.get(sourceAtom));
  useFocusEffect(
    useCallback(() => {
      const updateValue = () => setValue(() => store.get(sourceAtom));
      updateValue();
      return store.sub(sourceAtom, updateValue);
    }, [store, sourceAtom]),
  );
  return value;
}
