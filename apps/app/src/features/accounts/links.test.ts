import { expect, test } from 'vitest';
import { readServerAddress } from './links';

test.each([
  [' Trades.Brandt.example ', { server: 'https://trades.brandt.example' }],
  ['trades.brandt.example:8443/projects', { server: 'https://trades.brandt.example:8443' }],
  ['http://localhost:3000/join#token=a-b_c', { server: 'http://localhost:3000', token: 'a-b_c' }],
  ['https://brandt.example/reset#token=abc', { server: 'https://brandt.example' }],
  ['jonas@brandt.example', undefined],
  ['ftp://brandt.example', undefined],
  ['two words', undefined],
  ['', undefined],
])('“%s” is read as the server %j', (text, address) => expect(readServerAddress(text)).toEqual(address));
