/** localStorage keys. The end-to-end tests set them to choose their API and to sign in. */
export const API_BASE_URL_KEY = "preview.apiBaseUrl";
export const SESSION_KEY = "preview.session";
