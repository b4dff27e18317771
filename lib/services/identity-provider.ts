export type AppleCredential = {
  idToken: string;
  /** Lets the server revoke Apple's token when the account is deleted. */
  authorizationCode?: string | null;
  /** Apple shares the name only at the first sign-in. */
  displayName?: string;
};

export type GoogleCredential = { idToken: string };

/** Each request resolves to null if the user cancels it. */
export type IdentityProvider = {
  isAppleSupported: boolean;
  requestAppleCredential: (nonce: string) => Promise<AppleCredential | null>;
  requestGoogleCredential: () => Promise<GoogleCredential | null>;
};
