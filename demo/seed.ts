import { seedCustomers } from './customers';
import { seedDeals } from './deals';
import { seedDailyWork } from './dailyWork';
import { createFirm, type Firm } from './firm';
import { seedImport } from './importing';
import { seedLeads } from './leads';
import { seedProducts } from './products';
import { seedQuotes } from './quotes';
import { seedTargets } from './targets';
import { seedTeam } from './team';

/** In order: each may build on the records of those before it. */
const seeders: ((firm: Firm) => Promise<void>)[] = [
  // settings and products
  seedProducts,

  // leads
  seedLeads,

  seedCustomers,

  // deals
  seedDeals,

  // quotes
  seedQuotes,

  // cases and tasks
  seedDailyWork,

  // targets
  seedTargets,

  seedTeam,
  seedImport,
];

/** Fills a server with a made-up firm, through the same API as the app. */
export async function seedDemo(address: string, domain = 'demo.example') {
  const firm = await createFirm(address, domain, { organisationName: 'Demo Industrial Supply' });
  for (const seed of seeders) await seed(firm);
  return firm;
}
