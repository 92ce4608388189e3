import { useSelector } from 'react-redux';

export function useSettings() {
  return useSelector((state) => state.settings);
}
