import { resources } from '@/config/i18n';

import openApiDocument from '../../server/openapi.json';

it('has a message for every error code of the API', () => {
  const errorCodes = openApiDocument.components.schemas.ErrorCode.enum;

  expect(errorCodes.filter((code) => !(code in resources.en.errors))).toEqual([]);
});
