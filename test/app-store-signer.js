import { generateKeyPairSync } from 'node:crypto';
import jsonwebtoken from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';

// Apple's verifier requires these marker extensions.
const INTERMEDIATE_MARKER = {
  extname: '1.2.840.113635.100.6.2.1',
  extn: '0500',
};
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_CONSTRAINT = { extname: 'basicConstraints', cA: true };

function createIdentity(commonName, extensions, issuer) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const subject = { str: `/CN=${commonName}` };
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject,
    issuer: issuer?.subject ?? subject,
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return {
    subject,
    privateKey,
    certificate: Buffer.from(certificate.tohex(), 'hex'),
  };
}

/** Signs payloads as the App Store does, with a newly generated certificate chain. */
export function createAppStoreSigner() {
  const root = createIdentity('Test root', [AUTHORITY_CONSTRAINT]);
  const intermediate = createIdentity(
    'Test intermediate',
    [AUTHORITY_CONSTRAINT, INTERMEDIATE_MARKER],
    root,
  );
  const leaf = createIdentity('Test leaf', [LEAF_MARKER], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.toString('base64'),
  );
  return {
    rootCertificate: root.certificate,
    signPayload: payload =>
      jsonwebtoken.sign(payload, leaf.privateKey, {
        algorithm: 'ES256',
        header: { x5c },
      }),
  };
}
