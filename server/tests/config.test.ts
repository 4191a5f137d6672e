import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, it } from 'node:test';

import { parseConfig } from '../config';
import { createAppleSigner } from './support/appleSigner';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/leeward',
  SMTP_URL: 'smtps://smtp.example.com',
  MAIL_FROM: 'leeward@example.com',
  CODE_SECRET: 's'.repeat(32),
};

describe('parseConfig', () => {
  const { privateKey, rootCertificate } = createAppleSigner();
  const directory = mkdtempSync(path.join(tmpdir(), 'leeward-config-'));
  after(() => rmSync(directory, { recursive: true }));

  function writeTemporaryFile(name: string, content: string | Buffer) {
    const filePath = path.join(directory, name);
    writeFileSync(filePath, content);
    return filePath;
  }

  it('names every missing variable', () => {
    assert.throws(() => parseConfig({ ...ENVIRONMENT, SMTP_URL: undefined, CODE_SECRET: '' }), {
      message: 'Invalid configuration: SMTP_URL is not set; CODE_SECRET is not set',
    });
  });

  for (const [name, value] of [
    ['DATABASE_URL', 'mysql://localhost/leeward'],
    ['SMTP_URL', 'smtp.example.com'],
    ['MAIL_FROM', 'Leeward'],
    ['CODE_SECRET', 'short'],
    ['PORT', 'eighty'],
    ['TRUSTED_PROXIES', 'true'],
    ['GOOGLE_SERVICE_ACCOUNT_FILE', path.join(directory, 'missing.json')],
  ]) {
    it(`names an invalid ${name}`, () => {
      assert.throws(
        () => parseConfig({ ...ENVIRONMENT, [name]: value }),
        new RegExp(`: ${name}: `),
      );
    });
  }

  it('configures no store by default', () => {
    const { apple, google } = parseConfig(ENVIRONMENT);

    assert.deepEqual([apple, google], [null, null]);
  });

  it("rejects a subset of Apple's variables", () => {
    assert.throws(
      () => parseConfig({ ...ENVIRONMENT, APPLE_KEY_ID: 'key' }),
      /APPLE_ISSUER_ID is not set/,
    );
  });

  it('splits the list of trusted proxies', () => {
    const config = parseConfig({ ...ENVIRONMENT, TRUSTED_PROXIES: '127.0.0.1, 192.0.2.0/24' });

    assert.deepEqual(config.TRUSTED_PROXIES, ['127.0.0.1', '192.0.2.0/24']);
  });

  it("reads Apple's credentials", () => {
    const { apple } = parseConfig({
      ...ENVIRONMENT,
      APPLE_APP_ID: '123',
      APPLE_ISSUER_ID: 'issuer',
      APPLE_KEY_ID: 'key',
      APPLE_KEY_FILE: writeTemporaryFile('key.p8', privateKey),
      APPLE_ROOT_CERTIFICATE_FILES: writeTemporaryFile('root.cer', rootCertificate),
    });

    assert.deepEqual(apple, {
      appId: 123,
      issuerId: 'issuer',
      keyId: 'key',
      privateKey,
      rootCertificates: [rootCertificate],
    });
  });

  it("reads Google's key from a file with a byte order mark", () => {
    const json = JSON.stringify({ client_email: 'service@example.com', private_key: privateKey });
    const filePath = writeTemporaryFile('key.json', `\uFEFF${json}`);

    const { google } = parseConfig({ ...ENVIRONMENT, GOOGLE_SERVICE_ACCOUNT_FILE: filePath });

    assert.deepEqual(google, { clientEmail: 'service@example.com', privateKey });
  });
});
