import { extractText } from 'unpdf';
import { expect, test } from '../support/browser';
import { quoteExamples } from '../support/quoteExamples';
import { lineOf, openShop } from '../support/quoting';

/** Taps `button`, then prints the document that the app handed to the print dialog. Gives each page's text. */
async function print(app, button, name) {
  await app.page.evaluate("document.querySelector('iframe')?.remove()");
  await app.tap(button);
  const html = await app.page.locator('iframe').getAttribute('srcdoc');
  const page = await app.page.context().newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ path: `screenshots/${name}.pdf`, preferCSSPageSize: true });
  const printed = {
    size: pdf
      .toString('latin1')
      .match(/MediaBox \[0 0 ([\d.]+) ([\d.]+)/)
      .slice(1)
      .map(Math.round),
    title: await page.title(),
    scripts: await page.locator('script').count(),
    logos: await page.locator('img').count(),
    text: await page.locator('body').innerText(),
    pages: (await extractText(new Uint8Array(pdf))).text,
  };
  await page.close();
  return printed;
}

test('one line prints on one page, with the company profile as it was when sent', async ({ firm, phoneOf }) => {
  const { draft, account } = await openShop(firm);
  const app = await phoneOf(firm.admin);
  await app.open('company-profile');
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Choose a logo');
  await (await chooser).setFiles('mobile/assets/icon.png');
  await app.sees('Remove logo');
  await app.fill({
    Address: '12 Foundry Road\nLeeds LS10 1AB',
    'Tax number': 'GB 123 4567 89',
    'Standard terms': 'Delivery within 15 working days.',
  });
  await app.shot('company-profile');
  await app.tap('Save');
  await expect.poll(async () => (await firm.rep.all('organisations'))[0].taxNumber).toBe('GB 123 4567 89');
  const contact = await firm.rep.save('contacts', { accountId: account.id, name: 'Purchasing Desk' });
  const quote = await draft(
    { qty: '2', discountPct: '10' },
    { status: 'sent', contactId: contact.id, customerReference: 'PO 4471' },
  );
  await firm.admin.save('organisations', { logo: null, taxNumber: 'changed', taxRatePct: '20' }, firm.admin.orgId);
  await firm.rep.save('accounts', { name: 'Renamed' }, account.id);

  await app.open(`quotes/${quote.id}`);
  const { pages, title, logos, size } = await print(app, 'Share PDF', 'one-line');
  expect({ pages: pages.length, title, logos, size }).toEqual({
    pages: 1,
    title: quote.number,
    logos: 1,
    size: [595, 842],
  });
  for (const text of [
    '12 Foundry Road',
    'GB 123 4567 89',
    'Acme Tools',
    'Purchasing Desk',
    'PO 4471',
    'TD-40',
    'Delivery within',
    'Signature',
  ])
    expect(pages[0]).toContain(text);
  expect(pages[0]).toMatch(/Subtotal \$200\.00\s+Discount −\$20\.00\s+Tax 7% \$12\.60\s+Total \(USD\) \$192\.60/);
  expect(pages[0]).not.toMatch(/DRAFT|Renamed|changed/);
});

test('80 lines repeat their headings, split no row and total once, marked DRAFT until cleared', async ({
  firm,
  phoneOf,
}) => {
  const { draft, driver } = await openShop(firm, { paperSize: 'Letter' });
  const lines = Array.from({ length: 80 }, (_, n) =>
    lineOf(driver, { description: `Begin${n}. ${'Hardened and calibrated. '.repeat(n % 9)}End${n}.` }),
  );
  const quote = await draft({}, { lines });
  const app = await phoneOf(firm.rep);
  await app.open(`quotes/${quote.id}`);
  await app.sees('Draft');
  await app.goOffline();
  await app.tap('Send');
  const { pages, size } = await print(app, 'PDF', 'eighty-lines');
  expect(size).toEqual([612, 792]);
  expect(pages.length).toBeGreaterThan(3);
  const pageOf = (word) => pages.findIndex((text) => text.includes(word));
  for (const n of lines.keys()) {
    expect(pages[pageOf(`Begin${n}.`)]).toContain(`End${n}.`);
    expect(pages[pageOf(`Begin${n}.`)]).toMatch(/Product Quantity Unit price Amount/);
  }
  expect(pages.join().match(/Total \(USD\) \$8,560\.00/g)).toHaveLength(1);
  for (const text of pages) expect(text).toContain(`${quote.number} DRAFT`);
  await app.goOnline();
  expect((await print(app, 'Share PDF', 'eighty-lines-cleared')).pages.join()).not.toContain('DRAFT');
});

test('names in any script, and markup in any field, print as text', async ({ firm, phoneOf }) => {
  const { draft } = await openShop(firm, { name: 'Příliš žluťoučký kůň s.r.o.' });
  const script = '<script>document.title = "ran"</script>';
  const account = await firm.rep.save('accounts', {
    name: 'شركة النور للتجارة',
    address: '上海市浦东新区世纪大道100号',
  });
  const product = await firm.admin.save('products', {
    name: '精密扭矩扳手',
    sku: '"><img src=x>',
    unitPrice: '0.02925',
  });
  const lines = [
    lineOf(product, { qty: '1000', description: script }),
    lineOf(product, { qty: '20', description: 'مفتاح عزم دقيق 40 نيوتن' }),
  ];
  const quote = await draft({}, { accountId: account.id, lines, notes: '</style></p><h1>Děkujeme', status: 'sent' });
  const app = await phoneOf(firm.rep);
  await app.open(`quotes/${quote.id}`);
  const { text, pages, scripts, logos, title } = await print(app, 'Share PDF', 'scripts');
  expect({ scripts, logos, title }).toEqual({ scripts: 0, logos: 0, title: quote.number });
  for (const typed of [script, account.name, account.address, product.name, product.sku, quote.notes])
    expect(text).toContain(typed);
  expect(pages[0]).toContain('Příliš žluťoučký kůň');
  expect(pages[0]).toMatch(/1,000 \$0\.02925 \$29\.25/);
});

for (const currency of new Set(quoteExamples.map((example) => example.currency))) {
  test(`the editor, the list, the server and the PDF agree on each ${currency} example`, async ({
    server,
    phoneOf,
  }) => {
    const { admin, rep, draft, driver } = await openShop(await server.firm({ currency }));
    const shown = (amount) =>
      Number(amount).toLocaleString('en-US', { style: 'currency', currency }).replace(/\s/g, ' ');
    const saved = [];
    for (const { taxRatePct, lines, totals } of quoteExamples.filter((example) => example.currency === currency)) {
      await admin.save('organisations', { taxRatePct }, admin.orgId);
      const quote = await draft({}, { lines: lines.map((line) => lineOf(driver, line)) });
      expect(quote).toMatchObject(totals);
      saved.push(quote);
    }
    const app = await phoneOf(rep);
    await app.tab('Quotes');
    for (const { number, subtotal, discountTotal, taxRatePct, tax, total } of saved) {
      const discount = (Number(discountTotal) ? '−' : '') + shown(discountTotal);
      const figures = `Subtotal ${shown(subtotal)} Discount ${discount} Tax ${taxRatePct}% ${shown(tax)} Total`;
      await expect(app.button(new RegExp(number))).toContainText(shown(total));
      await app.tap(new RegExp(number));
      await expect(app.page.getByRole('group', { name: 'Totals' })).toHaveText(`${figures} ${shown(total)}`, {
        useInnerText: true,
      });
      await app.tap('More actions');
      const { pages } = await print(app, 'Preview PDF', `example-${currency}`);
      expect(pages[0].replace(/\s+/g, ' ')).toContain(`${figures} (${currency}) ${shown(total)}`);
      await app.tap('Back');
    }
  });
}
