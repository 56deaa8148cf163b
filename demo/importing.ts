import type { ImportChoices, ImportKind, ImportProgress, RefusedRow } from '@sales-crm/core/transfer/contract';
import type { Client } from './client';
import type { Firm } from './firm';

const authorisation = ({ session }: Client) => ({ authorization: `Bearer ${session.accessToken}` });

/** Throws the reason if the file is refused. */
export async function uploadFile(
  user: Client,
  kind: ImportKind,
  file: string | Uint8Array,
  query: Record<string, string> = {},
) {
  const response = await fetch(`${user.address}/imports?${new URLSearchParams({ kind, ...query })}`, {
    method: 'POST',
    headers: { ...authorisation(user), 'content-type': 'application/octet-stream' },
    body: Buffer.from(file),
  });
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.reason);
  return answer as ImportProgress;
}

/** Repeats a step of an import until nothing is left of it. */
export async function finish(user: Client, id: string, step: 'continue' | 'remove' = 'continue') {
  let progress;
  do progress = await user.call<ImportProgress>('POST', `/imports/${id}/${step}`);
  while (progress.status === 'running' || progress.status === 'removing');
  return user.call<ImportProgress & { problems: RefusedRow[] }>('GET', `/imports/${id}`);
}

export async function importFile(
  user: Client,
  kind: ImportKind,
  file: string | Uint8Array,
  choices: Partial<ImportChoices> = {},
  query: Record<string, string> = {},
) {
  const { id } = await uploadFile(user, kind, file, query);
  await user.call('POST', `/imports/${id}/start`, choices);
  return finish(user, id);
}

export async function download(user: Client, path: string) {
  const response = await fetch(user.address + path, { headers: authorisation(user) });
  if (!response.ok) throw new Error((await response.json()).reason);
  return Buffer.from(await response.arrayBuffer()).toString();
}

const TRADE_FAIR = `Company;First name;Last name;E-mail;Lead source
Brightwater Pumps;Ines;Carvalho;ines@brightwater.example;Trade show
Halden Conveyors;Jon;Halden;jon@halden.example;Trade show
Tessin Coatings;Mara;Keller;mara at tessin;Trade show
`;

export async function seedImport({ rep }: Firm) {
  await importFile(rep, 'leads', TRADE_FAIR, {}, { fileName: 'trade-fair.csv' });
}
