import type { Database } from '@/types/database';
import type { Services } from '@/types/services';

/** Each store picks the dependencies that it uses from this type. */
export interface StoreDependencies extends Services {
  database: Database;
}
