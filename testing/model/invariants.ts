/** What must hold once every phone has synced, in whichever order the writes arrived. */
import { isLocalPhotoKey } from '@/services/outbox/photo-keys';

import { type SyncModel, TARGETS } from './sync-model';

const COLLECTIONS = [...TARGETS, 'answers'];

function indexRecords(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

export async function readPhoneRecords(phone) {
  const collections = await Promise.all(COLLECTIONS.map((name) => phone.listRecords(name)));
  return indexRecords(collections.flat());
}

export async function readServerRecords(user) {
  const pages = [await user.getSyncPage()];
  while (pages.at(-1).hasMore)
    pages.push(await user.callApi('GET', `/sync?since=${pages.at(-1).cursor}`));
  return indexRecords(pages.flatMap((page) => COLLECTIONS.flatMap((name) => page[name])));
}

function isDeleted(model: SyncModel, recordId: string) {
  return model.mutations.some(
    (mutation) => mutation.operation === 'delete' && mutation.recordId === recordId,
  );
}

function hasAnswered(model: SyncModel, questionId: string, isAnsweringPhone) {
  return model.contents.some(
    (content) => content.questionId === questionId && isAnsweringPhone(content.phone),
  );
}

function isHiddenFrom(model: SyncModel, { user }, content) {
  if (content.isCapsule) return true;
  if (content.phone.user.id === user.id) return false;
  if (content.target === 'reflections') return !model.sharedTexts.has(content.value);
  if (content.target !== 'answers') return false;
  return !hasAnswered(model, content.questionId, (phone) => phone.user.id === user.id);
}

/** Whether an action on another phone explains why the server refused `entry`. */
function isRefusalExplained(model: SyncModel, phone, { errorCode, recordId, fields }) {
  switch (errorCode) {
    case 'edit_conflict':
      return model.mutations.some((other) => other.recordId === recordId && other.phone !== phone);
    case 'not_found':
      return isDeleted(model, recordId);
    case 'question_unavailable':
      return isDeleted(model, fields.questionId);
    case 'question_locked':
      return hasAnswered(model, recordId, () => true);
    case 'already_answered':
      return hasAnswered(model, fields.questionId, (other) => other !== phone);
  }
}

/** Each list of the result must be empty. `records` is what the server shows to `phone`. */
export function findViolations(model: SyncModel, phone, records) {
  const { entries } = phone.session.outbox;
  const failedEntries = entries.filter(({ status }) => status === 'failed');
  const failedRecordIds = failedEntries.map(({ recordId }) => recordId);
  const listValues = (fields) => Object.values(fields).flat().map(phone.getLocalKey);
  const storedValues = Object.values(records).flatMap(listValues);
  const storedPhotos = storedValues.filter(isLocalPhotoKey);
  const accountedValues = [
    ...storedValues,
    ...failedEntries.flatMap(({ fields }) => listValues(fields)),
    ...model.removals.map(({ value }) => value),
  ];
  const ownValues = model.contents
    .filter((content) => content.phone === phone && !content.isCapsule)
    .filter(({ recordId }) => !isDeleted(model, recordId))
    .map(({ value }) => value);
  const receivedText = phone.receivedBodies.join();

  return {
    lostValues: ownValues.filter((value) => !accountedValues.includes(value)),
    leakedValues: model.contents
      .filter((content) => isHiddenFrom(model, phone, content))
      .map(({ value }) => value)
      .filter((value) => receivedText.includes(value)),
    duplicatedPhotos: storedPhotos.filter((key, index) => storedPhotos.indexOf(key) !== index),
    restoredPhotos: model.removals
      .filter((removal) => removal.phone === phone && ownValues.includes(removal.value))
      .map(({ value }) => value)
      .filter((value) => storedPhotos.includes(value)),
    restoredRecordIds: Object.keys(records).filter(
      (id) => isDeleted(model, id) && !hasAnswered(model, id, () => true),
    ),
    unexplainedEntries: entries.filter((entry) =>
      entry.status === 'failed'
        ? !isRefusalExplained(model, phone, entry)
        : !failedRecordIds.includes(entry.recordId),
    ),
  };
}
