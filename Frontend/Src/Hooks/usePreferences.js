import { preferences, setPreferences } from '../../utils/storage/preferences';
import { useStore } from './useStore';

export const usePreferences = () => ({ ...useStore(preferences), setPreferences });
