export const ADD_DOWNLOAD_COLUMNS: string[] = [];
