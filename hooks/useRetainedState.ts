import { useState, type Dispatch, type SetStateAction } from 'react';
import { useLockDraft, useSaveDraftOnLock } from './useLockDraft';

/** Like useState, but the value survives locking and unlocking. `name` must be unique within the screen. */
export const useRetainedState = <Value>(
  name: string,
  initialValue: Value | (() => Value),
): [Value, Dispatch<SetStateAction<Value>>] => {
  const draft = useLockDraft<Value>(name);
  const [value, setValue] = useState(draft ? () => draft.value : initialValue);
  useSaveDraftOnLock(name, () => value);
  return [value, setValue];
};
