import type { Firm } from '../../demo/firm';

/** A customer of the rep's, the stages' ids by name, and a short way to add deals. */
export async function pipelineOf({ rep, admin }: Firm) {
  const stage = Object.fromEntries((await admin.all('stages')).map(({ name, id }) => [name, id]));
  const account = await rep.save('accounts', { name: 'Acme Tools' });
  return {
    stage,
    account,
    addDeal: (title: string, stageName: string, fields = {}, by = rep) =>
      by.save('deals', { accountId: account.id, title, stageId: stage[stageName], ...fields }),
    stored: async ({ id }: { id: string }) => (await admin.all('deals')).find((deal) => deal.id === id),
  };
}
