import { COLLECTIONS, getDefinition } from '@/services/sync/collections';
import { API_SCHEMAS } from '@/testing/openapi';

import { FIELD_DISPLAYS } from './field-displays';

/** No editor changes these. */
const UNEDITED_FIELDS = ['expectedValues', 'promptId', 'promptText', 'wishItemId'];

test.each(COLLECTIONS)('a conflict can show every editable field of %s', (collection) => {
  const { schemaName, photoFields = [] } = getDefinition(collection);
  const fieldNames = Object.keys(API_SCHEMAS[`${schemaName}Update`]?.properties ?? {});

  expect([...Object.keys(FIELD_DISPLAYS), ...photoFields, ...UNEDITED_FIELDS]).toEqual(
    expect.arrayContaining(fieldNames),
  );
});
