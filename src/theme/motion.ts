export const PRESS_SPRING = { mass: 0.3, stiffness: 600, damping: 20 };
export const RELEASE_SPRING = { mass: 1, stiffness: 220, damping: 14 };
export const PRESSED_SCALE = 1.12;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;
