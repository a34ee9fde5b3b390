import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { NETWORK_STATES } from './simulated-phone';

const TARGETS = ['gratitudes', 'reflections', 'songs', 'memories'];

export const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.constantFrom(
    'create',
    'create',
    'update',
    'update',
    'update',
    'delete',
    'answer',
    'network',
    'restart',
    'sync',
    'sync',
  ),
  target: fc.constantFrom(...TARGETS),
  networkState: fc.constantFrom('online', ...NETWORK_STATES),
  choice: fc.nat(1000),
});

/** Each reflection is private and each memory is a sealed capsule. */
function buildFields(target: string, text: string) {
  return {
    gratitudes: { text },
    reflections: { promptText: 'Prompt', text, shared: false },
    songs: { title: text, artist: text },
    memories: {
      title: 'Capsule',
      note: text,
      happenedOn: '2021-05-07',
      isCapsule: true,
      opensAt: '2199-01-01T09:00:00Z',
    },
  }[target];
}

function describeRecord({ id, text, title, artist, note }) {
  return [id, text, title, artist, note].filter(Boolean).join(' ');
}

/**
 * Applies each step to a phone and to a plain map of the records that must result. Each partner
 * edits a different field of a song, so the result does not depend on the order of arrival.
 */
export class SyncModel {
  private readonly records = new Map();
  /** Every text ever written, including edited and deleted ones. */
  private readonly writes = [];

  async applyStep(phone, step) {
    switch (step.action) {
      case 'create':
        return this.createRecord(
          phone,
          step.target,
          buildFields(step.target, this.generateText(phone, step.target)),
        );
      case 'answer':
        return this.createAnswer(phone);
      case 'update':
      case 'delete':
        return this.changeRecord(phone, step);
      case 'network':
        return phone.setNetworkState(step.networkState);
      case 'restart':
        await phone.killApp();
        return phone.launchApp();
      case 'sync':
        return phone.session.sync.requestSync();
    }
  }

  getExpectedState(phone) {
    const records = [...this.records.values()].flatMap((record) => {
      if (!this.isHiddenFrom(phone, record)) return [record];
      return record.target === 'reflections' ? [] : [{ ...record, text: null, note: null }];
    });
    return { records: records.map(describeRecord).sort(), leakedTexts: [], unexplainedEntries: [] };
  }

  async readActualState(phone) {
    const collections = await Promise.all(
      [...TARGETS, 'answers'].map((name) => phone.listRecords(name)),
    );
    const receivedText = phone.receivedBodies.join();
    return {
      records: collections
        .flat()
        .filter(({ syncStatus }) => syncStatus !== 'failed')
        .map(describeRecord)
        .sort(),
      leakedTexts: this.writes.filter(
        (write) => this.isHiddenFrom(phone, write) && receivedText.includes(write.text),
      ),
      // Only an edit of a record that the partner deleted may remain, as "Couldn't sync".
      unexplainedEntries: phone.session.outbox.entries.filter(
        ({ operation, recordId }) => operation !== 'update' || this.records.has(recordId),
      ),
    };
  }

  private isHiddenFrom(phone, { target, author }) {
    if (target === 'memories') return true;
    if (author === phone) return false;
    return target === 'reflections' || (target === 'answers' && !this.hasAnswered(phone));
  }

  private hasAnswered(phone) {
    return this.writes.some(({ target, author }) => target === 'answers' && author === phone);
  }

  private generateText(author, target: string) {
    const text = `<text ${this.writes.length}>`;
    this.writes.push({ author, target, text });
    return text;
  }

  private async createRecord(author, target: string, fields) {
    const id = randomUUID();
    this.records.set(id, { id, author, target, ...fields });
    await author.session.outbox.enqueueMutation({
      target,
      operation: 'create',
      recordId: id,
      fields,
    });
  }

  private async createAnswer(phone) {
    if (this.hasAnswered(phone)) return;
    const { questionId, questionDate } = (await phone.session.cache.listItems('schedule')).at(-1);
    await this.createRecord(phone, 'answers', {
      questionId,
      questionDate,
      text: this.generateText(phone, 'answers'),
    });
  }

  private async changeRecord(phone, { action, target, choice, phoneIndex }) {
    const editableRecords = (await phone.listRecords(target)).filter(
      ({ authorId }) => target === 'songs' || authorId === phone.user.id,
    );
    const baseRecord = editableRecords[choice % editableRecords.length];
    if (!baseRecord || (action === 'update' && target === 'memories')) return;

    const fieldName = target === 'songs' ? ['title', 'artist'][phoneIndex] : 'text';
    const fields = action === 'update' ? { [fieldName]: this.generateText(phone, target) } : {};
    Object.assign(this.records.get(baseRecord.id) ?? {}, fields);
    if (action === 'delete') this.records.delete(baseRecord.id);
    await phone.session.outbox.enqueueMutation({
      target,
      operation: action,
      recordId: baseRecord.id,
      fields,
      baseRecord,
    });
  }
}
