import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';

/** An RS256 key as an identity provider holds it: a public key set and a signer. */
export async function createSigningKey() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const header = { alg: 'RS256', kid: 'test-key' };
  return {
    keySet: { keys: [{ ...(await exportJWK(publicKey)), ...header }] },
    signToken(claims: JWTPayload) {
      const issuedAt = Math.floor(Date.now() / 1000);
      return new SignJWT({ iat: issuedAt, exp: issuedAt + 600, ...claims })
        .setProtectedHeader(header)
        .sign(privateKey);
    },
  };
}
