/** Compares what the app states about the API with the OpenAPI file. */
import {
  MAX_CHOICE_COUNT,
  MAX_PASSWORD_LENGTH,
  MAX_PATTERN_INTERVALS,
  MAX_PHOTO_COUNT,
  MAX_SEEN_RECORD_COUNT,
  MIN_CHOICE_COUNT,
  MIN_PASSWORD_LENGTH,
  TEXT_LIMITS,
} from '@/constants/limits';
import { COLLECTIONS, getDefinition } from '@/services/sync/collections';
import { API_INFO, API_SCHEMAS, findOperation, listSchemaVariants } from '@/testing/openapi';

import { API_VERSION } from './api-version';

const FIELDS_BY_TEXT_LIMIT = {
  displayName: ['UserUpdate.displayName'],
  anniversaryTitle: ['AnniversaryCreate.title'],
  memoryTitle: ['MemoryCreate.title'],
  choice: ['CustomQuestionCreate.choices'],
  title: [
    'FundCreate.goalName',
    'GiftIdeaCreate.title',
    'MemoryCreate.placeName',
    'PlanCreate.title',
    'PlanStepCreate.text',
    'SongCreate.artist',
    'SongCreate.title',
    'WishItemCreate.title',
  ],
  caption: ['VisionCardCreate.caption'],
  customQuestion: ['CustomQuestionCreate.text'],
  checkInNote: ['CheckInCreate.note'],
  shortNote: [
    'ContributionCreate.note',
    'GiftIdeaCreate.note',
    'PlanCreate.note',
    'SongCreate.note',
  ],
  comment: ['CommentCreate.text'],
  gratitude: ['GratitudeCreate.text'],
  answer: ['AnswerCreate.text'],
  link: ['GiftIdeaCreate.linkText', 'SongCreate.link', 'WishItemCreate.linkText'],
  memoryNote: ['MemoryCreate.note'],
  reflection: ['ReflectionCreate.text'],
};

/** `fieldPath` is a schema's name and one of its fields, joined by a dot. */
function getFieldSchema(fieldPath: string) {
  const [schemaName, fieldName] = fieldPath.split('.');
  return listSchemaVariants(API_SCHEMAS[schemaName].properties[fieldName])[0];
}

test("API_VERSION is the API's", () => {
  expect(String(API_VERSION)).toBe(API_INFO.version);
});

describe.each(Object.entries(TEXT_LIMITS))('TEXT_LIMITS.%s', (limitName, limit) => {
  test.each(FIELDS_BY_TEXT_LIMIT[limitName])('is the maxLength of %s', (fieldPath) => {
    const schema = getFieldSchema(fieldPath);

    expect(limit).toBe((schema.items ?? schema).maxLength);
  });
});

test.each([
  ['minLength', 'PasswordUpdate.password', MIN_PASSWORD_LENGTH],
  ['maxLength', 'PasswordUpdate.password', MAX_PASSWORD_LENGTH],
  ['minItems', 'CustomQuestionCreate.choices', MIN_CHOICE_COUNT],
  ['maxItems', 'CustomQuestionCreate.choices', MAX_CHOICE_COUNT],
  ['maxItems', 'MemoryCreate.photoKeys', MAX_PHOTO_COUNT],
  ['maxItems', 'SeenRecords.recordIds', MAX_SEEN_RECORD_COUNT],
  ['maxItems', 'SignalCreate.pattern', MAX_PATTERN_INTERVALS],
])('the app has the %s of %s', (keyword, fieldPath, limit) => {
  expect(limit).toBe(getFieldSchema(fieldPath)[keyword]);
});

test('every collection of a sync page has a definition', () => {
  const recordArrayNames = Object.entries(API_SCHEMAS.SyncPage.properties)
    .filter(([, { type, items }]) => type === 'array' && items.type !== 'string')
    .map(([name]) => name);

  expect([...COLLECTIONS, 'members', 'photoPreviews', 'tombstones'].sort()).toEqual(
    recordArrayNames.sort(),
  );
});

describe.each(COLLECTIONS.map(getDefinition).filter(({ schemaName }) => schemaName))(
  'the definition of $route',
  ({ route, schemaName, photoFields = [] }) => {
    test('has the route of its schema', () => {
      const { content } = findOperation('POST', `/couples/couple-id/${route}`).requestBody;

      expect(content['application/json'].schema.$ref).toBe(
        `#/components/schemas/${schemaName}Create`,
      );
    });

    test('lists each field that holds a photo key', () => {
      const fieldNames = Object.keys(API_SCHEMAS[`${schemaName}Create`].properties);

      expect(photoFields).toEqual(fieldNames.filter((name) => /Keys?$/.test(name)));
    });
  },
);
