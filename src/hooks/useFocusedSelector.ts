import { useIsFocused } from 'expo-router';

import type { RootState } from '../store/types';
import { useAppSelector } from './useAppStore';

/** For state that changes with each fix: a covered screen keeps its value until it is shown again. */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
