import type { Tour } from './tour';
import { addExifTime, chooseFiles, drawPhoto } from '../support/photos';
import { generateEmail } from '../support/test-server';

const LONG_NAME = 'Maximiliane-Josephine';
const PARTNER = { partnerName: LONG_NAME };
export const LONG_TITLE = 'The weekend we drove to the coast and forgot the tent and the map';
export const LONG_TEXT =
  'I keep thinking about the station, and how you ran beside the train. '.repeat(3);

/** Signs in, and pairs today with a partner in another time zone. */
export async function signInAsNewCouple({ app, translate }: Tour) {
  const viewer = await app.server.createUser('Alexandria');
  const partner = await app.server.createUser(LONG_NAME, 'Australia/Sydney');
  await app.signIn(viewer.email, translate);
  await app.getButton(translate('Create invite')).waitFor();
  await app.server.pairUsers(viewer, partner, '2027-01-08');
  await app.getButton(translate('Dismiss welcome')).waitFor();
  return { viewer, partner };
}

async function visitOnboarding(tour: Tour) {
  const email = generateEmail('Ann');
  await tour.fillField('Email', email);
  await tour.inspectScreen('Welcome');
  await tour.visitScreen("What Twinleaf is, and isn't");
  await tour.visitSheet('Server address');
  await tour.visitScreen('Use a password instead');
  await tour.pressButton('Email me a code');
  await tour.fillField('Sign-in code', '12');
  await tour.inspectScreen('Code entry');
  await tour.fillField('Sign-in code', await tour.app.server.getEmailedCode(email));
  await tour.fillField('Your name', 'Ann');
  await tour.inspectScreen('Profile setup');
  await tour.pressButton('Continue');
  await tour.visitSegment('Enter code');
  await tour.visitSegment('Create invite');
  await tour.pressButton('Create invite');
  await tour.fillField('Your answer', 'You were reading the menu like a novel.');
  await tour.inspectScreen('Invite');
  await tour.pressButton('My account');
  await tour.inspectScreen('My account');
  await tour.visitScreen('Delete account');
}

async function visitEmptyScreens(tour: Tour) {
  await signInAsNewCouple(tour);
  await tour.inspectScreen('Home');
  await tour.pressButton('Everything from {partnerName}', PARTNER);
  await tour.inspectScreen('From the partner');
  await tour.visitScreen('Recent signals');
  await tour.visitScreen('Recent check-ins');
  await tour.pressButton('Back');
  await tour.openTab('Together');
  await tour.visitScreen('Our answers');
  for (const message of ['Daily question', 'Gratitude', 'Reflection'])
    await tour.visitSegment(message);
  await tour.openTab('Plans');
  for (const message of ['Vision', 'Wishlist', 'Fund', 'Future']) await tour.visitSegment(message);
  await tour.visitScreen('Our playlist');
  await tour.openTab('Me');
  await tour.visitScreen('Dates and anniversaries');
}

async function visitMemoryEditors(tour: Tour) {
  await signInAsNewCouple(tour);
  await tour.openTab('Memories');
  await tour.inspectScreen('Memories');
  await tour.visitScreen('Our year');
  await tour.pressButton('New memory');
  await tour.inspectScreen('Memory editor');
  await tour.visitSheet('Pick on map');
  await tour.visitSheet('New time capsule');
  await tour.pressButton('Add old photos');
  await tour.inspectScreen('Photo import');
  const photo = await drawPhoto(tour.app, 'image/jpeg', { width: 400, height: 300 });
  const files = [photo, addExifTime(photo, '2024:09:14 18:00:00')];
  await chooseFiles(tour.app, tour.translate('Choose photos'), files);
  await tour.getControl('button', 'Choose a date').waitFor();
  await tour.inspectScreen('Import review');
  await tour.visitSheet('Choose a date');
}

async function visitLongRecords(tour: Tour) {
  const { partner } = await signInAsNewCouple(tour);
  const fieldsByCollection = {
    'wish-items': { title: `Wish: ${LONG_TITLE}`, price: '1234567.89', currency: 'AUD' },
    songs: { title: `Song: ${LONG_TITLE}`, artist: LONG_TITLE, note: LONG_TEXT },
    plans: { title: `Plan: ${LONG_TITLE}`, note: LONG_TEXT, targetDate: '2027-02-01' },
    memories: { title: `Memory: ${LONG_TITLE}`, note: LONG_TEXT, happenedOn: '2027-01-08' },
  };
  const capsule = { title: 'For later', isCapsule: true, opensAt: '2028-01-08T12:00:00Z' };
  await partner.createRecord('memories', { ...fieldsByCollection.memories, ...capsule });
  for (const [collection, fields] of Object.entries(fieldsByCollection))
    await partner.createRecord(collection, fields);
  await partner.createRecord('reflections', { promptText: 'Today', text: LONG_TEXT, shared: true });
  await tour.pressButton('Dismiss welcome');
  await tour.app.getButton(/I keep thinking/).waitFor();
  await tour.inspectScreen('Home');
  await tour.pressButton('From {partnerName}', PARTNER);
  for (const text of ['I keep thinking', 'Wish:', 'Song:', 'Plan:', 'Memory:'])
    await tour.visitRecord(text);
  await tour.pressButton('Back');
  await tour.openTab('Memories');
  await tour.inspectScreen('Memories');
  await tour.visitRecord(capsule.title);
}

/** Each starts on Welcome, and creates its own accounts. */
export const NEW_COUPLE_TOURS = {
  Onboarding: visitOnboarding,
  'Empty screens': visitEmptyScreens,
  'Memory editors': visitMemoryEditors,
  'Long text': visitLongRecords,
};
