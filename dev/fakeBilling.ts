// PLACEHOLDER
export const fakeBilling = {};
