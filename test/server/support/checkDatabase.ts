// Jest's global setup: without PostgreSQL the run fails once, before any test.
export { checkDatabaseServer as default } from '../../../dev/server/storage';
