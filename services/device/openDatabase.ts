import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/types/database';

export function openDatabase(): Promise<SqlConnection> {
  // Without useNewConnection, Android shares one native handle and closes it on garbage collection.
  return openDatabaseAsync('leeward.db', { useNewConnection: true });
}
