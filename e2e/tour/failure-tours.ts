import { LONG_TEXT, LONG_TITLE, signInAsNewCouple } from './new-couple-tours';
import type { Tour } from './tour';
import { API_VERSION, API_VERSION_HEADER } from '../../services/api/api-version';

/** Answers the requests to `urlPattern` with an error of the API, until the result is disposed of. */
function refuseRequests(
  { app }: Tour,
  urlPattern: string,
  status: number,
  code: string,
  apiVersion = API_VERSION,
) {
  const headers = { [API_VERSION_HEADER]: String(apiVersion) };
  return app.page.route(urlPattern, (route) =>
    route.fulfill({ status, headers, json: { code, message: code } }),
  );
}

async function visitUnsentChanges(tour: Tour) {
  const { viewer, partner } = await signInAsNewCouple(tour);
  const planId = await viewer.createRecord('plans', { title: 'See Kyoto' });
  await tour.openTab('Plans');
  await tour.openSegment('Future');
  await tour.openRecord('See Kyoto');
  await tour.app.setOffline(true);
  await tour.pressButton('Edit plan');
  await tour.fillField('Title', 'See Kyoto in autumn');
  await tour.visitScreen('Save');
  await tour.openTab('Together');
  await tour.fillField('Your answer', LONG_TEXT);
  await tour.pressButton('Send answer');
  await tour.inspectScreen('Pending answer');
  await tour.visitScreen('Edit', 'Cancel editing');
  await tour.openTab('Home');
  await tour.pressButton('Thinking of you');
  await tour.inspectScreen('Offline Home');

  await partner.callApi('DELETE', `/couples/${partner.coupleId}/plans/${planId}`);
  await tour.app.setOffline(false);
  await tour.getControl('button', 'Review').waitFor();
  await tour.inspectScreen('Failed change');
  await tour.pressButton('Review');
  await tour.inspectScreen('Unsent changes');
}

async function visitRefusedEdits(tour: Tour) {
  const { viewer, partner } = await signInAsNewCouple(tour);
  const planId = await viewer.createRecord('plans', { title: 'See Kyoto' });
  await tour.openTab('Plans');
  await tour.openSegment('Future');
  await tour.openRecord('See Kyoto');
  await tour.pressButton('Edit plan');
  await tour.fillField('Title', 'See Kyoto in autumn');
  const refusal = await refuseRequests(tour, `**/plans/${planId}`, 422, 'invalid_request');
  await tour.pressButton('Save');
  await tour.pressButton('Back');
  await tour.pressButton('Review');
  await tour.visitSheet('Edit');

  await refusal.dispose();
  await partner.callApi('PATCH', `/couples/${partner.coupleId}/plans/${planId}`, {
    title: LONG_TITLE,
  });
  await tour.pressButton('Retry');
  await tour.getControl('button', 'Use mine').waitFor();
  await tour.inspectScreen('Conflict');
}

async function visitLostChanges(tour: Tour) {
  const { app } = tour;
  const { viewer } = await signInAsNewCouple(tour);
  await app.server.callApi('POST', '/dev/snapshot');
  await viewer.createRecord('gratitudes', { text: LONG_TITLE });
  await tour.openTab('Together');
  await tour.openSegment('Gratitude');
  await app.getText(LONG_TITLE).waitFor();
  await app.setOffline(true);
  await app.server.callApi('POST', '/dev/rollback');
  await app.setOffline(false);
  await tour.getControl('button', 'Review').waitFor();
  await tour.inspectScreen('Lost changes banner');
  await tour.pressButton('Review');
  await tour.inspectScreen('Lost changes');
}

async function visitFirstSync(tour: Tour) {
  const { app, translate } = tour;
  const { ann } = await app.server.createPairedUsers('2023-01-08');
  const refusal = await refuseRequests(tour, '**/sync*', 503, 'service_unavailable');
  await app.signIn(ann.email, translate);
  await tour.getControl('button', 'Try again').waitFor();
  await tour.inspectScreen('First sync');
  await refusal.dispose();
  await tour.getControl('button', 'Look back on our year').waitFor();
  await tour.inspectScreen('Anniversary cover');
}

async function visitVersionBanners(tour: Tour) {
  const { app, translate } = tour;
  const { partner } = await signInAsNewCouple(tour);
  await refuseRequests(tour, '**/sync*', 426, 'app_update_required');
  await partner.createRecord('gratitudes', { text: 'For the tea' });
  await app
    .getText(translate('This app needs an update. Unsent changes wait on this phone until then.'))
    .waitFor();
  await tour.inspectScreen('Outdated app');

  await refuseRequests(tour, '**/sync*', 404, 'not_found', API_VERSION - 1);
  await partner.createRecord('gratitudes', { text: 'For the walk' });
  await app
    .getText(
      translate('Your server needs an update. Unsent changes wait on this phone until then.'),
    )
    .waitFor();
  await tour.inspectScreen('Outdated server');
}

async function visitRenderError(tour: Tour) {
  const { app, translate } = tour;
  // The app copies its adapters as it starts, so the map is replaced before that.
  const initScript = await app.page.addInitScript(() => {
    Object.defineProperty(window, 'standIns', {
      set(standIns) {
        standIns.MapView = () => {
          throw new Error('MapView failed to render');
        };
      },
    });
  });
  await app.restartApp();
  await initScript.dispose();
  await signInAsNewCouple(tour);
  await tour.openTab('Memories');
  await tour.pressButton('New memory');
  await tour.pressButton('Pick on map');
  await app.getText(translate('Something went wrong')).waitFor();
  await tour.inspectScreen('Render error');
}

async function visitRestore(tour: Tour) {
  const { app, translate } = tour;
  const { ann } = await app.server.createPairedUsers();
  await app.server.callApi('POST', '/dev/after-restore');
  await app.signIn(ann.email, translate);
  await tour.getControl('button', 'Unpair instead').waitFor();
  await tour.inspectScreen('Restored server');
  await tour.visitScreen('Unpair instead', 'Unpair now');
  await app.getText(translate('Your shared space is closed')).waitFor();
  await tour.inspectScreen('Closed space');
}

/** Each starts on Welcome, and creates its own accounts. */
export const FAILURE_TOURS = {
  'Unsent changes': visitUnsentChanges,
  'Refused edits': visitRefusedEdits,
  'Lost changes': visitLostChanges,
  'First sync on an anniversary': visitFirstSync,
  'Version banners': visitVersionBanners,
  'Render error': visitRenderError,
  Restore: visitRestore,
};
