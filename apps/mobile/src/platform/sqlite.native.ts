import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqliteDriver } from './sqlite.types';

export const sqlite: SqliteDriver = { openDatabaseAsync, deleteDatabaseAsync };
