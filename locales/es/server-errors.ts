/** Translations of the API's error messages, by error code. */
export const serverErrors: Record<string, string> = {
  class_not_found: 'Esa clase ya no está disponible.',
};
