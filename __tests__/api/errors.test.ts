import { AxiosError } from 'axios';

import { getErrorMessage } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n/i18n';

function buildApiError(code, message) {
  return Object.assign(new AxiosError(), { response: { status: 404, data: { code, message } } });
}

it('shows the server’s message in English', async () => {
  await i18n.changeLanguage('en');
  expect(getErrorMessage(buildApiError('class_not_found', 'No class.'))).toBe('No class.');
});

it('translates a known code into Spanish', async () => {
  await i18n.changeLanguage('es');
  expect(getErrorMessage(buildApiError('class_not_found', 'No class.'))).toBe(
    'Esa clase ya no está disponible.',
  );
});

it('shows the general Spanish message for an unknown code', async () => {
  await i18n.changeLanguage('es');
  expect(getErrorMessage(buildApiError('not_found', 'Not Found'))).toBe(
    i18n.t('common.unexpectedError'),
  );
});
