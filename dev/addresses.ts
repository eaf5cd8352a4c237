export const SERVER_PORT = 8000;
export const METRO_PORT = 8081;
export const PREVIEW_PORT = 8082;

export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
