import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

import { KJUR } from 'jsrsasign';

// Apple's library requires these marker extensions on the intermediate and the leaf.
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

function createCertificate(name: string, extensions: object[], issuer?) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

export function encodeJwsPart(value: object) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Signs payloads in the App Store's format, under a newly generated root certificate. */
export function createAppleSigner() {
  const root = createCertificate('Test root', [AUTHORITY_EXTENSION]);
  const intermediate = createCertificate(
    'Test intermediate',
    [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION],
    root,
  );
  const leaf = createCertificate('Test leaf', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    privateKey: leaf.privateKey,
    signPayload(payload: object) {
      const content = [{ alg: 'ES256', x5c }, payload].map(encodeJwsPart).join('.');
      const signature = sign('sha256', Buffer.from(content), {
        key: leaf.privateKey,
        dsaEncoding: 'ieee-p1363',
      });
      return `${content}.${signature.toString('base64url')}`;
    },
  };
}
