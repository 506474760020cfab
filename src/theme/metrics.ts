export const RADII = {sheet: 28, card: 20, button: 16, field: 14} as const;
export const SCREEN_PADDING = 16;
export const BUTTON_HEIGHT = 54;
export const MIN_TOUCH_SIZE = 44;
