import { expect, test } from 'vitest';
import { websiteUrl } from './website';

test.each([
  ['acme.example', 'https://acme.example'],
  ['HTTP://www.acme.example:8080/a?b=c', 'http://www.acme.example:8080/a?b=c'],
  ['müller.example/über', 'https://müller.example/über'],
  ['javascript:alert(document.title)', null],
  ['tel:0113.496', null],
  ['acme.example@other.example', null],
  ['ask the buyer', null],
  [null, null],
])('the website %s opens %s', (typed, url) => {
  expect(websiteUrl(typed)).toBe(url);
});
