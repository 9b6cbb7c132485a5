import { AccessibilityInfo } from 'react-native';

let isReduced = false;
const remember = (/** @type {boolean} */ setting) => void (isReduced = setting);

// The device answers late, and an animation has to know on its first frame.
AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener('reduceMotionChanged', remember);

export const wantsLessMotion = () => isReduced;
