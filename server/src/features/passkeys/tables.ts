export interface PasskeysTables {
  passkeys: {
    id: string;
    userId: string;
    credentialId: string;
    publicKey: Buffer;
    signatureCount: number;
    deviceName: string;
    createdAt: Date;
  };
  passkeyChallenges: { challenge: string; userId: string | null; expiresAt: Date };
}
