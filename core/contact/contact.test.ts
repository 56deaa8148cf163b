import fc from 'fast-check';
import { expect, test } from 'vitest';
import { followUpTime } from './followUps';
import { callLink, directionsLink, emailLink, textLink } from './links';
import { outcomeEdits } from './outcome';
import { fillTemplate } from './templates';

test.each([
  ['+49 (0711) 1234567', 'tel:+497111234567'],
  ['+44 (0)113 496 0100', 'tel:+441134960100'],
  ['\u202a+1 (212) 555‑0100\u202c', 'tel:+12125550100'],
  ['0711 / 123 45-67', 'tel:07111234567'],
  ['+1 212 555 0100 ext. 12', 'tel:+12125550100,12'],
  ['0113 496 0100 x7', 'tel:01134960100,7'],
  ['+999 12', 'tel:+99912'],
  ['1-800-FLOWERS', 'tel:1-800-FLOWERS'],
  ['*21*123#', 'tel:*21*123%23'],
])('%s dials %s', (typed, link) => expect(callLink(typed)).toBe(link));

test('a text leaves out the extension, and joins its body as each system needs', () => {
  expect(textLink('+1 212 555 0100 x12', 'Hi & bye', 'ios')).toBe('sms:+12125550100&body=Hi%20%26%20bye');
  expect(textLink('0113 496 0100', 'Hi', 'android')).toBe('sms:01134960100?body=Hi');
  expect(textLink('0113 496 0100', '', 'android')).toBe('sms:01134960100');
});

const awkward = fc
  .array(fc.constantFrom('&', '?', '\n', '\r\n', '#', '=', '%0A', 'bcc=x@y.example', ',', ';', 'ü', '😀', ' ', '1'), {
    minLength: 1,
  })
  .map((parts) => parts.join(''));

test('no name, address or template can add a part to a link', () => {
  fc.assert(
    fc.property(awkward, awkward, awkward, (to, subject, body) => {
      const mail = new URL(emailLink(`${to}@acme.example`, subject, body));
      expect([...mail.searchParams.keys()]).toEqual(['subject', 'body']);
      expect(decodeURIComponent(mail.pathname)).toBe(`${to}@acme.example`);
      expect(mail.searchParams.get('subject')).not.toMatch(/[\r\n]/);
      expect(mail.searchParams.get('body')).toBe(body.replace(/\r?\n/g, '\r\n'));
      for (const style of ['ios', 'android'] as const) {
        const [, ...parts] = textLink(to, body, style).split(/[?&#\r\n]/);
        expect(parts.map(decodeURIComponent)).toEqual([`body=${body}`]);
      }
    }),
    { seed: 4 },
  );
});

test('directions prefer a saved position, and encode an address', () => {
  expect(directionsLink({ address: 'Elsewhere', lat: 0, lng: -1.5 }, 'ios')).toBe('maps://?daddr=0,-1.5');
  expect(directionsLink({ address: 'A&B #2', lat: null, lng: null }, 'android')).toBe('geo:0,0?q=A%26B%20%232');
});

test('a template fills once, and addresses the company when there is no person', () => {
  const viewer = { user: { name: 'Rep North' }, org: { name: 'Example Ltd' } } as never;
  const text = '{firstName}|{contact}|{company}|{sender}|{ourCompany}';
  expect(fillTemplate(text, viewer, { person: 'Dr. Ann Lee', company: '$& {sender}' })).toBe(
    'Ann|Dr. Ann Lee|$& {sender}|Rep North|Example Ltd',
  );
  expect(fillTemplate('{firstName}', viewer, { person: null, company: 'Acme Tools' })).toBe('Acme Tools');
});

test('follow-ups fall at nine by the phone’s clock, and next week starts on Monday', () => {
  const monday = new Date(2027, 0, 4, 23, 30);
  const times = (['tomorrow', 'inThreeDays', 'nextWeek'] as const).map((choice) => followUpTime(choice, monday));
  expect(times).toEqual([5, 7, 11].map((day) => new Date(2027, 0, day, 9).toISOString()));
});

test('a planned call becomes the record of the call, and any other task is closed beside it', () => {
  const edits = (type: 'call' | 'task') =>
    outcomeEdits(
      {
        id: 'attempt',
        channel: 'call',
        company: 'Acme',
        link: null,
        person: null,
        contactId: null,
        message: '',
        startedAt: '2027-01-04T10:00:00.000Z',
        task: { id: 'planned', title: 'Ring Ann', type, notes: 'Ask about price' },
      },
      { outcome: 'reached', notes: 'Agreed', followUp: 'none', finishesTask: true },
      { logged: 'Call to Acme', followUp: '' },
      new Date(),
    );
  expect(edits('call')).toMatchObject([{ id: 'planned', payload: { done: true, notes: 'Ask about price\n\nAgreed' } }]);
  expect(edits('task')).toMatchObject([
    { id: 'attempt', payload: { type: 'call', notes: 'Agreed' } },
    { id: 'planned', payload: { done: true } },
  ]);
});
