import { COLLECTIONS, getDefinition } from '@/services/sync/collections';
import { NOW } from '@/testing/fixtures';
import { API_SCHEMAS } from '@/testing/openapi';

import { buildCopyMutation } from './record-copy';

test.each(COLLECTIONS.filter((name) => getDefinition(name).schemaName))(
  'a copy in %s has only fields that a create accepts',
  (target) => {
    const { schemaName } = getDefinition(target);
    const baseRecord = API_SCHEMAS[`${schemaName}Read`].properties;

    const { fields } = buildCopyMutation({ target, baseRecord, fields: {}, createdAt: NOW });

    expect(Object.keys(API_SCHEMAS[`${schemaName}Create`].properties)).toEqual(
      expect.arrayContaining(Object.keys(fields)),
    );
  },
);

test('a copy keeps only the photos that are on the phone', () => {
  const fields = { photoKeys: ['deleted-key', 'queued-photos/photo.jpg'] };

  expect(buildCopyMutation({ target: 'memories', fields, createdAt: NOW }).fields).toEqual({
    photoKeys: ['queued-photos/photo.jpg'],
  });
});

test('a copy of a price without a currency has the code for no currency', () => {
  const baseRecord = { price: '12', currency: null };

  const { fields } = buildCopyMutation({ target: 'wishItems', baseRecord, fields: {} });

  expect(fields.currency).toBe('XXX');
});
