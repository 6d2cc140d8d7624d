export { checkPostgresServer as setup } from '../../dev/postgres-server';
