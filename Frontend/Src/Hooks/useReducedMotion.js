import { AccessibilityInfo } from 'react-native';
import { createStore } from '../../utils/createStore';
import { useStore } from './useStore';

// Read once for the whole app, so that it is known before anything opens. A browser's modal whose
// fade is taken away midway never counts as open: it would not hold the focus or close on Escape.
const motion = createStore({ reduced: false });
const follow = (reduced) => motion.set({ reduced });
AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);

/** Whether the device asks for less motion. It follows the setting while the app runs. */
export const useReducedMotion = () => useStore(motion).reduced;
