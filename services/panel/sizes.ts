// The forms show the common sizes first, and the others behind "Other sizes".
export const COMMON_SLOT_COUNTS = [24, 30, 40] as const;
export const COMMON_MAIN_RATINGS = [100, 150, 200, 400] as const;
export const OTHER_MAIN_RATINGS = [60, 70, 125, 175, 225, 300] as const;
export const COMMON_BREAKER_RATINGS = [15, 20, 30, 40, 50, 60] as const;
export const OTHER_BREAKER_RATINGS = [10, 25, 35, 45, 70, 80, 90, 100, 110, 125] as const;

export const MAIN_RATINGS = [...COMMON_MAIN_RATINGS, ...OTHER_MAIN_RATINGS].sort((first, second) => first - second);

export const VOLTAGE_BY_POLES = { 1: 120, 2: 240 } as const;
