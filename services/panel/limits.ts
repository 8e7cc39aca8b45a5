export const MAX_PANEL_COUNT = 10;
export const MAX_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 30;
export const MAX_ROOM_LENGTH = 30;
export const MAX_DEVICE_WATTS = 20_000;
export const MIN_SLOT_COUNT = 4;
export const MAX_SLOT_COUNT = 84;

export const PANEL_LIMIT_MESSAGE = `Limit of ${MAX_PANEL_COUNT} panels reached — delete one first.`;
