import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { sendJsonText } from './send-json.js';

const LONG_BODY = { dishName: 'Phở bò 🍜 '.repeat(200) };

function requestBody(body: object, acceptedEncodings: string) {
  const app = express().get('/', (_request, response) =>
    sendJsonText(response, JSON.stringify(body)),
  );
  return supertest(app).get('/').set('Accept-Encoding', acceptedEncodings);
}

test.each(['gzip', 'gzip, deflate, br'])(
  'compresses a long body for Accept-Encoding "%s"',
  async acceptedEncodings => {
    const response = await requestBody(LONG_BODY, acceptedEncodings);

    expect(response.get('Content-Encoding')).toBe('gzip');
    expect(response.body).toEqual(LONG_BODY);
  },
);

test.each(['', 'identity', 'br', 'gzip;q=0'])(
  'sends a long body uncompressed for Accept-Encoding "%s"',
  async acceptedEncodings => {
    const response = await requestBody(LONG_BODY, acceptedEncodings);

    expect(response.get('Content-Encoding')).toBeUndefined();
    expect(response.body).toEqual(LONG_BODY);
  },
);

test('sends a short body uncompressed', async () => {
  const response = await requestBody({ status: 'ok' }, 'gzip');

  expect(response.get('Content-Encoding')).toBeUndefined();
});
