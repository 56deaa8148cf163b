import { item, PASSWORD } from '../../demo/client';
import { expect, test } from '../support/browser';

const CODE = /^\w{4}-\w{4}-\w{4}$/;

test('an admin creates an organisation, sets its rates and invites a manager, who joins', async ({ phoneOf }) => {
  const domain = `${crypto.randomUUID()}.example`;
  const admin = await phoneOf(undefined, { permissions: ['clipboard-read', 'clipboard-write'] });
  await admin.tap('Create an organisation');
  await admin.shot('team-register');
  await admin.fill({ 'Organisation name': 'Quay Marine', 'E-mail': `admin@${domain}`, Password: PASSWORD });
  await admin.tap('Create organisation');
  await admin.tap('Menu');
  await admin.tap('Team & Settings');
  await admin.tap('Organisation');
  await admin.fill({ 'Tax rate %': '107', 'Time zone': 'Europe/Berlin', 'Case categories': 'Billing, Delivery' });
  await admin.tap('Save');
  await admin.sees('Tax rate must be between 0 and 100');
  await admin.shot('team-organisation');
  await admin.fill({ 'Tax rate %': '7' });
  await admin.tap('Save');
  await admin.sees('USD · Tax 7% · Discount limit 15%');
  await admin.shot('team-settings');

  await admin.tap('Team');
  await admin.tap('Invite someone');
  await admin.tap('Create invite code');
  await admin.sees(CODE);
  await admin.tap('Close');
  await admin.tap('Revoke');
  await admin.doesNotSee('Unused invite: Rep');
  await admin.tap('Invite someone');
  await admin.tap('Manager');
  await admin.shot('team-invite');
  await admin.tap('Create invite code');
  const code = await admin.text(CODE).innerText();
  await admin.tap('Copy with instructions');
  await admin.sees('Copied');
  expect(await admin.page.evaluate('navigator.clipboard.readText()')).toContain(code);
  await admin.shot('team-code');

  const manager = await phoneOf();
  await manager.tap('I have an invite code');
  await manager.fill({ 'Invite code': code, 'Your name': 'Lead', 'E-mail': `lead@${domain}`, Password: PASSWORD });
  await manager.tap('Join');
  await manager.tap('Menu');
  await manager.sees('Manager · Quay Marine');
  await manager.tap('Team & Settings');
  await manager.sees('Team');
  await manager.doesNotSee('Organisation');
});

test('a deactivated rep’s phone is wiped, and her unsent edit goes through on her return', async ({
  firm,
  phoneOf,
}) => {
  await firm.rep.saveAll([item('leads', { company: 'Kestrel Foods' }), item('accounts', { name: 'Acme Tools' })]);
  await firm.admin.save(
    'users',
    { name: 'Maximiliane Featherstonehaugh-Cholmondeley von Hohenzollern' },
    firm.outsider.id,
  );
  const [rep, admin] = [await phoneOf(firm.rep), await phoneOf(firm.admin)];
  await rep.goOffline();
  await rep.open('lead-form');
  await rep.fill({ Company: 'Orchard Supply' });
  await rep.tap('Save');
  await rep.sees('1 waiting');

  await admin.open('team');
  await admin.sees('Rep North');
  await admin.shot('team-list');
  await admin.tap(/^Rep North/);
  await admin.tap('Deactivate');
  await admin.sees('1 lead', '1 customer');
  await admin.tap('Deactivate');
  await admin.sees('Choose who takes over the open work');
  await admin.field('Who takes over').selectOption({ label: 'Rep South' });
  await admin.shot('team-deactivate');
  await admin.tap('Deactivate');
  await expect.poll(() => firm.colleague.all('leads')).toMatchObject([{ company: 'Kestrel Foods' }]);

  await rep.page.context().unroute('**/*');
  await rep.page.reload();
  await rep.sees('Your account has been deactivated. Ask your admin.', 'I have an invite code');

  await admin.tap('Reactivate');
  await admin.field('Reports to').selectOption({ label: 'Export Manager' });
  await admin.shot('team-member');
  await admin.tap('Save');
  await admin.sync();
  await rep.signIn(firm.rep);
  await expect.poll(() => firm.otherManager.all('leads')).toMatchObject([{ company: 'Orchard Supply' }]);
});

test('a forgotten password is reset with an admin’s code, then changed', async ({ firm, phoneOf }) => {
  const admin = await phoneOf(firm.admin);
  await admin.open(`member/${firm.rep.id}`);
  await admin.tap('Reset password');
  const code = await admin.text(CODE).innerText();
  const rep = await phoneOf();
  await rep.tap('Forgot your password?');
  await rep.fill({ 'Reset code': code, 'E-mail': firm.rep.session.user.email, 'New password': 'first new one' });
  await rep.tap('Set password');
  await rep.tap('Menu');
  await rep.tap('Team & Settings');
  await rep.doesNotSee('Team');
  await rep.tap('Change password');
  await rep.fill({ 'Current password': PASSWORD, 'New password': 'second new one' });
  await rep.tap('Save');
  await rep.sees('Your current password is wrong.');
  await rep.fill({ 'Current password': 'first new one' });
  await rep.tap('Save');
  await rep.sees('Password changed');
  await rep.tap('Profile');
  await rep.fill({ 'Your name': 'Rep Highlands' });
  await rep.tap('Save');
  await expect.poll(async () => (await firm.admin.all('users')).map(({ name }) => name)).toContain('Rep Highlands');
});
