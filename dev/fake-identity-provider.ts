// PLACEHOLDER
export const fakeIdentityProvider = {};
