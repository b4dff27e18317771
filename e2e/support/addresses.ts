/** With E2E_DEV_SERVERS=1, tests use a running `npm run dev` instead of their own servers. */
export const USES_RUNNING_SERVERS = process.env.E2E_DEV_SERVERS === '1';

export const DATABASE_ENVIRONMENT: Record<string, string> = USES_RUNNING_SERVERS
  ? {}
  : { DATABASE_NAME: 'ritma_e2e' };

export const API_URL = `http://localhost:${USES_RUNNING_SERVERS ? 8000 : 8100}`;
export const APP_URL = `http://localhost:${USES_RUNNING_SERVERS ? 8081 : 8181}`;
