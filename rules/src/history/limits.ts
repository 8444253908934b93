const MB = 1024 * 1024;

export const HISTORY_LIMITS = { dataBytes: 20 * MB, archiveBytes: 300 * MB, files: 20, rounds: 5000 };

export const TOO_MUCH_DATA = `That is over ${HISTORY_LIMITS.dataBytes / MB} MB of golf data, which is the most one import takes.`;
