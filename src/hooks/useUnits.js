import { useSelector } from 'react-redux';

/** @returns {'in' | 'mm'} The `units` argument of the functions in common/units/format.js. */
export function useUnits() {
  return useSelector((state) => state.settings.units);
}
