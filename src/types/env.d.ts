/** The variables that babel.config.js inlines at build time. */
declare const process: { env: { API_URL?: string } };
