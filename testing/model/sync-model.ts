import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { isConflict } from '@/services/outbox/outbox-entry';

import { NETWORK_STATES } from './simulated-phone';

const FIELD_BUILDERS = {
  gratitudes: (text) => ({ text }),
  reflections: (text) => ({ promptText: 'Prompt', text, shared: false }),
  songs: (title) => ({ title, artist: 'Artist' }),
  memories: (note) => ({ title: 'Memory', note, happenedOn: '2021-05-07', photoKeys: [] }),
  customQuestions: (text) => ({ text }),
};
const EDITED_FIELDS = {
  gratitudes: ['text'],
  reflections: ['text', 'text', 'shared'],
  songs: ['title', 'artist'],
  memories: ['note', 'photoKeys', 'photoKeys'],
};
const CAPSULE_FIELDS = { isCapsule: true, opensAt: '2199-01-01T09:00:00Z' };
const ACTION_WEIGHTS = {
  create: 2,
  sealCapsule: 1,
  update: 12,
  delete: 1,
  answer: 2,
  resolveConflict: 1,
  network: 3,
  restart: 1,
  fullSync: 2,
  sync: 3,
};

export const TARGETS = Object.keys(FIELD_BUILDERS);

export const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  action: fc.constantFrom(
    ...Object.entries(ACTION_WEIGHTS).flatMap(([action, weight]) => Array(weight).fill(action)),
  ),
  target: fc.constantFrom(...TARGETS),
  networkState: fc.constantFrom('online', ...NETWORK_STATES),
  choice: fc.nat(1000),
  fieldChoice: fc.nat(1000),
});

function selectItem(items, choice: number) {
  return items[choice % items.length];
}

/** Applies each step to a phone, and records what its user intended and saw. */
export class SyncModel {
  /** Every mutation, with its `phone`. */
  readonly mutations = [];
  /** Every text and local photo key that was written, with its `phone` and record. */
  readonly contents = [];
  /** The contents that a user replaced, removed or discarded while seeing them. */
  readonly removals = [];
  /** The texts that a phone has shown in a shared reflection. */
  readonly sharedTexts = new Set<string>();

  async applyStep(phone, step) {
    switch (step.action) {
      case 'create':
        return this.createRecord(phone, step.target);
      case 'sealCapsule':
        return this.createRecord(phone, 'memories', CAPSULE_FIELDS);
      case 'update':
        return this.updateRecord(phone, step);
      case 'delete':
        return this.deleteRecord(phone, step);
      case 'answer':
        return this.createAnswer(phone, step);
      case 'resolveConflict':
        return this.resolveConflict(phone, step);
      case 'network':
        return phone.setNetworkState(step.networkState);
      case 'restart':
        await phone.killApp();
        return phone.launchApp();
      case 'fullSync':
        return phone.startFullSync({ keepsRecords: step.choice % 2 === 0 });
      case 'sync':
        if (step.choice % 2 === 0) phone.losesLastHistoryPage = false;
        return phone.session.sync.requestSync();
    }
  }

  private enqueueMutation(phone, mutation) {
    this.mutations.push({ ...mutation, phone });
    return phone.session.outbox.enqueueMutation(mutation);
  }

  private generateText(phone, context) {
    const value = `<text ${this.contents.length}>`;
    this.contents.push({ ...context, phone, value });
    return value;
  }

  private async createRecord(phone, target: string, extraFields = {}) {
    const recordId = randomUUID();
    const text = this.generateText(phone, { target, recordId, ...extraFields });
    const fields = { ...FIELD_BUILDERS[target](text), ...extraFields };
    if (target === 'customQuestions') fields.questionDate = phone.getFirstDate();
    await this.enqueueMutation(phone, { target, operation: 'create', recordId, fields });
  }

  private async createAnswer(phone, { choice }) {
    const customQuestions = await phone.listRecords('customQuestions');
    const dailyQuestion = (await phone.session.cache.listItems('schedule')).at(-1);
    // A full sync has cleared the schedule.
    if (!dailyQuestion) return;
    const questionIds = [dailyQuestion.questionId, ...customQuestions.map(({ id }) => id)];
    const questionId = selectItem(questionIds, choice);
    const isAnswered = (await phone.listRecords('answers')).some(
      (answer) => answer.questionId === questionId && answer.userId === phone.user.id,
    );
    if (isAnswered) return;

    const reference = { target: 'answers', recordId: randomUUID() };
    const text = this.generateText(phone, { ...reference, questionId });
    const fields = { questionId, questionDate: phone.getFirstDate(), text };
    await this.enqueueMutation(phone, { ...reference, operation: 'create', fields });
  }

  private async selectRecord(phone, { target, choice }) {
    const records = (await phone.listRecords(target)).filter(
      ({ authorId }) => target === 'songs' || authorId === phone.user.id,
    );
    return selectItem(records, choice);
  }

  private async deleteRecord(phone, step) {
    const record = await this.selectRecord(phone, step);
    if (!record) return;
    const reference = { target: step.target, recordId: record.id };
    await this.enqueueMutation(phone, { ...reference, operation: 'delete', fields: {} });
  }

  private async updateRecord(phone, step) {
    const baseRecord = await this.selectRecord(phone, step);
    if (!baseRecord || baseRecord.isCapsule || !EDITED_FIELDS[step.target]) return;

    const reference = { target: step.target, recordId: baseRecord.id };
    const name = selectItem(EDITED_FIELDS[step.target], step.fieldChoice);
    const fields = {};
    if (name === 'shared') {
      fields.shared = !baseRecord.shared;
    } else if (name === 'photoKeys') {
      fields.photoKeys = await this.editPhotos(phone, reference, baseRecord.photoKeys, step);
    } else {
      this.removals.push({ phone, value: baseRecord[name] });
      fields[name] = this.generateText(phone, reference);
    }
    const { shared, text } = { ...baseRecord, ...fields };
    if (shared) this.sharedTexts.add(text);
    await this.enqueueMutation(phone, { ...reference, operation: 'update', fields, baseRecord });
  }

  private async editPhotos(phone, reference, photoKeys: string[], { fieldChoice }) {
    if (photoKeys.length > 0 && fieldChoice % 5 < 2) {
      const removedKey = selectItem(photoKeys, fieldChoice);
      this.removals.push({ phone, value: phone.getLocalKey(removedKey) });
      return photoKeys.filter((key) => key !== removedKey);
    }
    const value = await phone.session.photos.importPhoto('file:///cache/photo.jpg');
    this.contents.push({ ...reference, phone, value });
    return [...photoKeys, value];
  }

  private async resolveConflict(phone, { choice }) {
    const entry = phone.session.outbox.entries.find(isConflict);
    if (!entry) return;
    const { target, operation, recordId, fields } = entry;
    const baseRecord = (await phone.listRecords(target)).find(({ id }) => id === recordId);
    if (!baseRecord) return;

    const isOwnVersionChosen = choice % 2 === 0;
    const discardedVersion = isOwnVersionChosen ? baseRecord : fields;
    for (const value of Object.keys(fields).flatMap((name) => discardedVersion[name]))
      this.removals.push({ phone: null, value: phone.getLocalKey(value) });
    if (isOwnVersionChosen) {
      if (fields.shared) this.sharedTexts.add(fields.text);
      await this.enqueueMutation(phone, { target, operation, recordId, fields, baseRecord });
    }
    await phone.session.outbox.discardEntry(entry);
  }
}
