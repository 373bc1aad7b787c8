// Where `npm run dev` listens.
export const SERVER_PORT = 4000;
export const APP_PORT = 8081;

/** The page of the browser app that sign-in returns to. */
export const RETURN_PATH = '/signed-in';
