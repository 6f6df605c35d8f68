import { currentFormat } from '../Services/currentFormat';
import { useStore } from './useStore';

export const useFormat = () => useStore(currentFormat);
