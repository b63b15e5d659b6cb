import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import * as field from '@/rules/fields';
import type { AccountsAnswer } from '@/rules/wire';
import { readBody } from '../readBody';
import type { Services } from '../services';
import { linkInstitution, refreshAccount, unlinkAccount } from './accounts';
import { removeDemoData } from './demoData';

const linkRequest = object({ institutionId: field.text().required() });

interface OneAccount {
  Params: { id: string };
}

export function accountRoutes(app: FastifyInstance, services: Services): void {
  app.get('/accounts/institutions', async () => ({
    institutions: await services.bank.institutions(),
  }));

  app.post('/accounts/link', async (request): Promise<AccountsAnswer> => {
    const { institutionId } = readBody(request, linkRequest);
    return { accounts: await linkInstitution(services, request.userId, institutionId) };
  });

  app.post<OneAccount>(
    '/accounts/:id/refresh',
    async ({ userId, params }): Promise<AccountsAnswer> => ({
      accounts: await refreshAccount(services, userId, params.id),
    }),
  );

  app.delete<OneAccount>('/accounts/:id', async ({ userId, params }) => {
    await unlinkAccount(services, userId, params.id);
    return {};
  });

  app.delete('/accounts/demo-data', async ({ userId }) => {
    await removeDemoData(services, userId);
    return {};
  });
}
