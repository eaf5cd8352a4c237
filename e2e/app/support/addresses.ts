export const SERVER_PORT = 8160;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;

export const PREVIEW_HOST = '127.0.0.1:8161';
export const PREVIEW_URL = `http://${PREVIEW_HOST}`;
