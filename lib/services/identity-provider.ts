export type IdentityProvider = object;
