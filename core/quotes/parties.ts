import { derivedId } from '../changes/ids';
import type { RowStore } from '../database/rows';
import type { Row } from '../database/tables';
import type { Directory } from '../team/directory';
import type { Parties } from './schema';

/** The seller's and the customer's details as they are now. */
export async function currentParties(
  store: RowStore,
  { org, users }: Directory,
  quote: Row<'quotes'>,
): Promise<Parties> {
  const account = await store.get('accounts', quote.accountId);
  const contact = quote.contactId ? await store.get('contacts', quote.contactId) : undefined;
  const { name, address, taxNumber, phone, email, logo } = org;
  return {
    seller: {
      name,
      address,
      taxNumber,
      phone,
      email,
      logoId: logo && derivedId(org.id, logo),
      preparedBy: users.get(quote.ownerId)?.name ?? null,
    },
    customer: {
      name: account?.name ?? '',
      address: account?.billingAddress ?? account?.address ?? null,
      taxNumber: account?.taxNumber ?? null,
      addressee: contact ? [contact.name, contact.title].filter(Boolean).join(', ') : null,
      paymentTerms: account?.paymentTerms ?? null,
    },
  };
}
