import { randomBytes, webcrypto } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { CompactSign, exportPKCS8, generateKeyPair, importPKCS8, type CryptoKey } from 'jose';

// Apple's verifier requires these marker extensions.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);
const ROOT_NAME = 'CN=Stand-in Root';
const INTERMEDIATE_NAME = 'CN=Stand-in Intermediate';
const YEAR_MS = 365 * 86_400_000;

export interface RootAuthority {
  certificatePem: string;
  privateKeyPem: string;
}

export type SignPayload = (payload: object) => Promise<string>;

function issueCertificate(fields: {
  subject: string;
  issuer: string;
  publicKey: CryptoKey;
  signingKey: CryptoKey;
  extensions: x509.Extension[];
}): Promise<x509.X509Certificate> {
  return x509.X509CertificateGenerator.create(
    {
      ...fields,
      serialNumber: `01${randomBytes(8).toString('hex')}`,
      notBefore: new Date(Date.now() - YEAR_MS),
      notAfter: new Date(Date.now() + 10 * YEAR_MS),
      signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    },
    webcrypto,
  );
}

export async function createRootAuthority(): Promise<RootAuthority> {
  const { publicKey, privateKey } = await generateKeyPair('ES256', { extractable: true });
  const certificate = await issueCertificate({
    subject: ROOT_NAME,
    issuer: ROOT_NAME,
    publicKey,
    signingKey: privateKey,
    extensions: [new x509.BasicConstraintsExtension(true)],
  });
  return { certificatePem: certificate.toString('pem'), privateKeyPem: await exportPKCS8(privateKey) };
}

/** Issues an intermediate and a leaf under `root`, and signs as the App Store does: ES256, with the chain in `x5c`. */
export async function createPayloadSigner(root: RootAuthority, ocspUrl: string): Promise<SignPayload> {
  const intermediateKeys = await generateKeyPair('ES256');
  const leafKeys = await generateKeyPair('ES256');
  const ocspExtension = new x509.AuthorityInfoAccessExtension({ ocsp: ocspUrl });
  const intermediate = await issueCertificate({
    subject: INTERMEDIATE_NAME,
    issuer: ROOT_NAME,
    publicKey: intermediateKeys.publicKey,
    signingKey: await importPKCS8(root.privateKeyPem, 'ES256'),
    extensions: [
      new x509.BasicConstraintsExtension(true),
      new x509.Extension(INTERMEDIATE_OID, false, ASN1_NULL),
      ocspExtension,
    ],
  });
  const leaf = await issueCertificate({
    subject: 'CN=Stand-in App Store',
    issuer: INTERMEDIATE_NAME,
    publicKey: leafKeys.publicKey,
    signingKey: intermediateKeys.privateKey,
    extensions: [new x509.Extension(LEAF_OID, false, ASN1_NULL), ocspExtension],
  });
  const chain = [leaf, intermediate, new x509.X509Certificate(root.certificatePem)];
  const x5c = chain.map((certificate) => certificate.toString('base64'));

  return (payload) =>
    new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leafKeys.privateKey);
}
