import { KJUR } from 'jsrsasign';
import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = '0500';
const SIGNATURE_ALGORITHM = 'SHA256withECDSA';

interface Certificate {
  subject: string;
  pem: string;
  privateKey: string;
}

export function generateEcKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

export function signJws(header: object, payload: object, privateKey: string) {
  const content = `${encodeJwsPart(header)}.${encodeJwsPart(payload)}`;
  const key = { key: privateKey, dsaEncoding: 'ieee-p1363' } as const;
  return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
}

export function encodeJwsPart(value: object) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Generates a root, an intermediate and a leaf with the extensions that Apple's chain has. */
export function createCertificateChain(ocspUrl: string, leafOid = APPLE_LEAF_OID) {
  const authority = { extname: 'basicConstraints', cA: true };
  const root = createCertificate('/CN=Test Root', [authority]);
  const intermediate = createCertificate(
    '/CN=Test Intermediate',
    [authority, ...createExtensions(APPLE_INTERMEDIATE_OID, `${ocspUrl}/intermediate`)],
    root,
  );
  const leaf = createCertificate(
    '/CN=Test Leaf',
    createExtensions(leafOid, `${ocspUrl}/leaf`),
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ pem }) =>
    new X509Certificate(pem).raw.toString('base64'),
  );

  return {
    rootCertificate: new X509Certificate(root.pem).raw,
    signPayload: (payload: object) => signJws({ alg: 'ES256', x5c }, payload, leaf.privateKey),
    createOcspResponse: (name: string) =>
      name === 'leaf' ? signGoodStatus(leaf, intermediate) : signGoodStatus(intermediate, root),
  };
}

function createExtensions(oid: string, ocsp: string) {
  return [
    { extname: oid, extn: DER_NULL },
    { extname: 'authorityInfoAccess', array: [{ ocsp }] },
  ];
}

function createCertificate(subject: string, ext: { extname: string }[], issuer?: Certificate) {
  const { publicKey, privateKey } = generateEcKeyPair();
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: issuer?.subject ?? subject },
    subject: { str: subject },
    notbefore: '200101000000Z',
    notafter: '490101000000Z',
    sbjpubkey: publicKey,
    ext,
    sigalg: SIGNATURE_ALGORITHM,
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { subject, pem: certificate.getPEM(), privateKey };
}

function signGoodStatus(certificate: Certificate, issuer: Certificate) {
  const keyUsage = { extname: 'extKeyUsage', array: ['ocspSigning'] };
  const responder = createCertificate('/CN=Test OCSP Responder', [keyUsage], issuer);
  const response = new KJUR.asn1.ocsp.OCSPResponse({
    resstatus: 0,
    restype: 'ocspBasic',
    respid: { name: { str: responder.subject } },
    prodat: '20200101000000Z',
    array: [
      {
        certid: { issuerCert: issuer.pem, subjectCert: certificate.pem, alg: 'sha256' },
        status: { status: 'good' },
        thisupdate: '20200101000000Z',
        nextupdate: '20490101000000Z',
      },
    ],
    sigalg: SIGNATURE_ALGORITHM,
    reskey: responder.privateKey,
    certs: [responder.pem],
  });
  return Buffer.from(response.tohex(), 'hex');
}
