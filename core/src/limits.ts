export const MAX_BATCH_ROW_COUNT = 100;
export const MAX_SHOTS_PER_SESSION = 5000;
export const MAX_MESSAGE_LENGTH = 500;
export const MAX_VIDEO_BYTE_COUNT = 4 * 1000 ** 3;
export const MAX_PLAYERS_PER_COACH = 500;
export const MAX_NAME_LENGTH = 60;
