import { getDatabaseUrl } from '@/dev/api/database';

getDatabaseUrl().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
