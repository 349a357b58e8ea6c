import { webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { CompactSign } from 'jose';

const P256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const IS_CA = new BasicConstraintsExtension(true);
const createMarkerExtension = oid =>
  new Extension(oid, false, Uint8Array.of(5, 0));

const issueCertificate = async (name, extensions, issuer) => {
  const keys = await webcrypto.subtle.generateKey(P256, true, ['sign']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: P256,
    publicKey: keys.publicKey,
    signingKey: (issuer ?? keys).privateKey,
    extensions,
  });
  return { name, ...keys, der: Buffer.from(certificate.rawData) };
};

/** Creates a test CA with Apple's three-level chain and its two marker extensions. */
export const createAppleCa = async () => {
  const root = await issueCertificate('Test root', [IS_CA]);
  const intermediate = await issueCertificate(
    'Test intermediate',
    [IS_CA, createMarkerExtension('1.2.840.113635.100.6.2.1')],
    root,
  );
  const leaf = await issueCertificate(
    'Test receipts',
    [createMarkerExtension('1.2.840.113635.100.6.11.1')],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ der }) =>
    der.toString('base64'),
  );
  return {
    root: root.der,
    signPayload: payload =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
};
