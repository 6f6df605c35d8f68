import { preferences, setPreferences } from '../../utils/preferences';
import { useStore } from './useStore';

export const usePreferences = () => ({ ...useStore(preferences), setPreferences });
