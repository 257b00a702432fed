import { expect, test } from 'vitest';
import { readConfig } from './config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://fairplate@localhost/fairplate',
  PUBLIC_URL: 'https://fairplate.example/',
  OPERATOR_NAME: 'Fairplate Ltd',
  CONTACT_EMAIL: 'hello@fairplate.example',
};

test('names every missing setting', () => {
  expect(() => readConfig({})).toThrow(
    /DATABASE_URL: is not set[^]*CONTACT_EMAIL: is not set/,
  );
});

test('names an invalid setting', () => {
  expect(() => readConfig({ ...ENVIRONMENT, PORT: 'http' })).toThrow(/PORT/);
});

test('treats an empty variable as unset', () => {
  expect(readConfig({ ...ENVIRONMENT, PORT: '' }).port).toBe(3000);
});

test('drops the trailing slash of PUBLIC_URL', () => {
  expect(readConfig(ENVIRONMENT).publicUrl).toBe('https://fairplate.example');
});
