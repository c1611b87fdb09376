import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const CREDENTIAL_DATA_FLAG = 0x40;

const hash = (data: string | Buffer) => createHash('sha256').update(data).digest();

function encodeClientData(type: string, challenge: string, origin: string) {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

/** The signature counter stays 0, as with the synced passkeys of both phone platforms. */
function encodeAuthenticatorData(rpId: string, flags: number, credentialData = Buffer.alloc(0)) {
  return Buffer.concat([hash(rpId), Buffer.of(flags), Buffer.alloc(4), credentialData]);
}

/** One ES256 passkey that answers WebAuthn ceremonies. */
export class SoftwareAuthenticator {
  private readonly keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly credentialId = randomBytes(16);

  constructor(private readonly origin: string) {}

  create({ challenge, rp }, { origin = this.origin } = {}) {
    const { x, y } = this.keyPair.publicKey.export({ format: 'jwk' });
    const coseKey = new Map<number, number | Uint8Array>([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x!, 'base64url')],
      [-3, Buffer.from(y!, 'base64url')],
    ]);
    const credentialData = Buffer.concat([
      Buffer.alloc(16),
      Buffer.of(0, this.credentialId.length),
      this.credentialId,
      isoCBOR.encode(coseKey),
    ]);
    const flags = USER_PRESENT_FLAG | USER_VERIFIED_FLAG | CREDENTIAL_DATA_FLAG;
    const attestation = new Map(
      Object.entries({
        fmt: 'none',
        attStmt: new Map(),
        authData: encodeAuthenticatorData(rp.id, flags, credentialData),
      }),
    );
    return {
      id: this.credentialId.toString('base64url'),
      response: {
        clientDataJSON: encodeClientData('webauthn.create', challenge, origin).toString(
          'base64url',
        ),
        attestationObject: Buffer.from(isoCBOR.encode(attestation)).toString('base64url'),
      },
    };
  }

  get({ challenge, rpId }, { origin = this.origin, isUserVerified = true } = {}) {
    const clientData = encodeClientData('webauthn.get', challenge, origin);
    const authenticatorData = encodeAuthenticatorData(
      rpId,
      USER_PRESENT_FLAG | (isUserVerified ? USER_VERIFIED_FLAG : 0),
    );
    const signature = sign(
      'sha256',
      Buffer.concat([authenticatorData, hash(clientData)]),
      this.keyPair.privateKey,
    );
    return {
      id: this.credentialId.toString('base64url'),
      response: {
        clientDataJSON: clientData.toString('base64url'),
        authenticatorData: authenticatorData.toString('base64url'),
        signature: signature.toString('base64url'),
      },
    };
  }
}
