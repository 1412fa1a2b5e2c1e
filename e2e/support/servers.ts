/** With E2E_USE_DEV_SERVERS=1 the tests use a running `npm run dev` instead of starting their own. */
export const USES_DEV_SERVERS = process.env.E2E_USE_DEV_SERVERS === "1";

export const API_PORT = USES_DEV_SERVERS ? 8000 : 8100;
export const APP_PORT = USES_DEV_SERVERS ? 8081 : 8181;
export const SMTP_PORT = 8125;
export const MAIL_DIRECTORY = USES_DEV_SERVERS ? "dev/.mail" : "dev/.mail/e2e";

export const APP_URL = `http://localhost:${APP_PORT}`;
