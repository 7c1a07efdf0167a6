import { defaultCurrency, emailField } from '@capazo/core/accounts';
import { expect, test } from 'vitest';

test.each([
  ['  Shopper@Example.COM\u00a0', 'shopper@example.com'],
  ["o'shopper+till@mail.example.org", "o'shopper+till@mail.example.org"],
  ['Piña@example.com', 'piña@example.com'],
])('the address "%s" is %s', (typed, address) => {
  expect(emailField.parse(typed)).toBe(address);
});

test.each([
  '',
  'shopper',
  'shopper@example',
  'a b@example.com',
  'a,b@example.com',
  'a@example.com\r\nBcc: b',
])('%j is no address', (typed) => {
  expect(emailField.safeParse(typed).error?.issues[0].message).toBe('email_invalid');
});

test.each([
  ['es', 'GB', 'GBP'],
  ['en', 'ES', 'EUR'],
  ['en', 'IE', 'EUR'],
  ['es', 'MX', 'EUR'],
  ['en', null, 'GBP'],
])('a new account in %s, region %s, counts in %s', (locale, region, currency) => {
  expect(defaultCurrency(locale, region)).toBe(currency);
});
