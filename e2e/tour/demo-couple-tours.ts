import type { Tour } from './tour';

const SAM = { partnerName: 'Sam' };

async function visitHome(tour: Tour) {
  await tour.inspectScreen('Time zone offer');
  const keepPattern = tour.translate('Keep {profileCity} time', { profileCity: '.+' });
  await tour.app.pressButton(new RegExp(keepPattern));
  await tour.inspectScreen('Home');
  await tour.visitSheet('Change the cover photo');
  await tour.visitSheet('Check in');
  await tour.visitSheet('Record a heartbeat');
  await tour.pressButton('From {partnerName}', SAM);
  await tour.inspectScreen('From Sam');
  await tour.visitRecord('Long shift');
  await tour.visitRecord('Thank you for staying');
  await tour.visitRecord(tour.translate('Feel it'));
  await tour.visitScreen('Recent signals');
  await tour.visitScreen('Recent check-ins');
}

async function visitMemories(tour: Tour) {
  await tour.openTab('Memories');
  await tour.inspectScreen('Memories');
  await tour.openRecord('First snow');
  await tour.inspectScreen('Memory');
  await tour.pressButton('View photo {photoNumber}', { photoNumber: '1' });
  await tour.inspectScreen('Photo viewer');
  await tour.pressButton('Close');
  await tour.visitSheet('Edit reply');
  await tour.pressButton('Back');
  await tour.openRecord('For a grey day');
  await tour.inspectScreen('Ready capsule');
  await tour.pressButton('Open capsule');
  await tour.app.getText(/the chocolate in your boot/).waitFor();
  await tour.inspectScreen('Opened capsule');
  await tour.pressButton('Back');
  await tour.pressButton('Our year');
  await tour.inspectScreen('Our year');
  await tour.visitSheet('Choose a year');
  await tour.pressButton('Back');
  await tour.visitScreen('Show all photos', 'Show memories');
  await tour.pressButton('Search');
  await tour.app.page
    .getByPlaceholder(tour.translate('Search titles, notes and places'))
    .fill('cut');
  await tour.inspectScreen('Memory search');
  await tour.visitRecord('Power cut');
}

async function visitQuestions(tour: Tour) {
  await tour.openTab('Together');
  await tour.inspectScreen('Hidden answer');
  await tour.fillField('Your answer', 'The Sunday we ate cereal by candlelight.');
  await tour.pressButton('Send and reveal');
  await tour.app.getText(/^Missing the last ferry/).waitFor();
  await tour.inspectScreen('Reveal');
  await tour.pressButton('Our answers');
  await tour.inspectScreen('Our answers');
  await tour.visitRecord("I call every dog 'sir' now.");
  await tour.pressButton('Back');
  await tour.pressButton('Ask a question');
  await tour.inspectScreen('Ask a question');
  await tour.pressButton('Write your own');
  await tour.pressButton('Add choices');
  await tour.fillField('Your question', 'Tea or coffee?');
  await tour.inspectScreen('Custom question');
  await tour.visitScreen('Close', 'Discard');
  await tour.openRecord(tour.translate('One tap each'));
  await tour.inspectScreen('Pack');
  await tour.app.getButton(/[?？]/).nth(1).click();
  await tour.inspectScreen('Ask dialog');
  await tour.pressButton('Ask');
  await tour.getControl('button', 'Delete question').waitFor();
  await tour.inspectScreen('Question with choices');
}

async function visitNotes(tour: Tour) {
  await tour.openTab('Together');
  await tour.visitSegment('Gratitude');
  await tour.visitRecord('The note in my coat pocket.', 'Close');
  await tour.visitSegment('Reflection');
  await tour.visitSheet('Write');
  await tour.visitScreen('Share', 'Keep private');
}

async function visitPlans(tour: Tour) {
  await tour.openTab('Plans');
  await tour.visitSegment('Vision');
  await tour.visitSheet('Add a card');
  await tour.visitRecord('A porch that faces the sunset', 'Close');
  await tour.visitSegment('Wishlist');
  await tour.visitSheet('Add a wish');
  await tour.getControl('radio', 'For {partnerName}', { ...SAM, context: 'wish filter' }).click();
  await tour.inspectScreen('Gift ideas');
  await tour.visitRecord('The green scarf', 'Close');
  await tour.visitSegment('Future');
  await tour.visitSheet('Add a plan');
  await tour.openRecord('Japan in spring');
  await tour.inspectScreen('Plan');
  await tour.visitRecord('Rail pass', 'Close');
  await tour.pressButton('Back');
  await tour.pressButton('Our playlist');
  await tour.inspectScreen('Playlist');
  await tour.openRecord('Maple Leaf Rag');
  await tour.inspectScreen('Song editor');
  await tour.visitScreen('Delete song', 'Cancel');
}

async function visitFund(tour: Tour) {
  await tour.openTab('Plans');
  await tour.visitSegment('Fund');
  await tour.visitSheet('Add a contribution');
  await tour.visitRecord('The good sofa');
  await tour.pressButton('Add another goal');
  await tour.inspectScreen('Goal editor');
  await tour.visitSheet('Currency');
}

async function visitExport(tour: Tour) {
  await tour.pressButton('Export my data');
  await tour.inspectScreen('Export my data');
  // Only a phone that can save to a directory, as Android does, shows the finished export.
  await tour.app.page.evaluate(() => {
    window.standIns.sharing.saveFile = () => Promise.resolve(true);
  });
  await tour.openRecord(tour.translate('Export text only'));
  await tour.getControl('button', 'Save to a folder').waitFor();
  await tour.inspectScreen('Finished export');
  await tour.pressButton('Back');
}

async function visitSettings(tour: Tour) {
  await tour.openTab('Me');
  await tour.inspectScreen('Me');
  await tour.pressButton('Dates and anniversaries');
  await tour.inspectScreen('Dates');
  await tour.visitSheet('Edit start date');
  await tour.visitSheet('Add an anniversary');
  await tour.pressButton('Back');
  for (const message of ['Notifications', 'Appearance', 'Language', 'Widgets'])
    await tour.visitScreen(message);
  await visitExport(tour);
  await tour.openRecord('Noor');
  await tour.inspectScreen('Edit profile');
  await tour.visitSheet('Time zone');
}

async function visitAccount(tour: Tour) {
  await tour.openTab('Me');
  await tour.pressButton('Privacy and account');
  await tour.getControl('switch', 'App lock').click();
  await tour.inspectScreen('Privacy and account');
  for (const message of ['Change password', 'Signed-in devices', 'Unpair'])
    await tour.visitScreen(message);
  await tour.visitScreen('Sign out', 'Cancel');
  await tour.visitScreen('Delete account', 'Cancel');
  await tour.getControl('radio', 'At once').click();
  await tour.app.page.evaluate(() => {
    const { appLock } = window.standIns;
    appLock.isAuthenticationAccepted = false;
    appLock.emitVisibility(false);
    appLock.emitVisibility(true);
  });
  await tour.getControl('button', 'Unlock').waitFor();
  await tour.inspectScreen('Lock screen');
}

/** Each starts on Noor's Home. They share the demo couple, so none relies on another's changes. */
export const DEMO_COUPLE_TOURS = {
  Home: visitHome,
  Memories: visitMemories,
  Questions: visitQuestions,
  Notes: visitNotes,
  Plans: visitPlans,
  Fund: visitFund,
  Settings: visitSettings,
  Account: visitAccount,
};

export async function signInAsNoor(tour: Tour) {
  await tour.fillField('Email', 'noor@example.com');
  await tour.pressButton('Use a password instead');
  await tour.fillField('Password', 'twinleaf-demo');
  await tour.pressButton('Sign in');
  await tour.getControl('button', 'Change the cover photo').waitFor();
}
