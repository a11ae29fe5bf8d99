export const CREATE_NETWORK_ACTIVITY: string[] = [];
