/** What the API answers on the address that it shares with the web app. No screen lives here. */
export const API_PATHS =
  /^\/(auth\/|sync\/|(me|shares|support\/messages|health)($|[/?]))/;
