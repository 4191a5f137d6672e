import { purchaseProofSchema } from '@/contract/products';
import type { FastifyInstance } from 'fastify';

import { authenticateRequest } from '../auth/sessions';
import type { ServerDependencies } from '../dependencies';
import { parseBody } from '../errors';
import { LOOKUP_ROUTE_OPTIONS } from './rateLimits';
import { linkPurchase, refreshPurchase, selectEntitlement } from '../purchases/mirror';

export async function registerEntitlementRoutes(
  server: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  server.get('/entitlement', LOOKUP_ROUTE_OPTIONS, async (request) => {
    const account = await authenticateRequest(dependencies, request);
    const purchases = await Promise.all(
      account.purchases.map((purchase) => refreshPurchase(dependencies, purchase, request.log)),
    );
    return selectEntitlement(purchases, dependencies.getNow());
  });

  server.put('/entitlement', async (request) => {
    const account = await authenticateRequest(dependencies, request);
    await linkPurchase(dependencies, account.id, parseBody(purchaseProofSchema, request.body));
    const updatedAccount = await authenticateRequest(dependencies, request);
    return selectEntitlement(updatedAccount.purchases, dependencies.getNow());
  });
}
