import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fake-api';
import { fillField, pressButton, renderApp, renderSignedOutApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

async function requestCode(email = 'ann@example.com') {
  await fillField('Email', email);
  await pressButton('Email me a code');
}

beforeEach(() => {
  environment = new TestEnvironment();
});

describe('signed out', () => {
  beforeEach(() => renderSignedOutApp(environment));

  test('a pasted code signs in without another tap', async () => {
    await requestCode(' Ann@Example.com ');

    await fillField('Sign-in code', '  123 456');

    await screen.findByText('Ann & Ben');
    expect(environment.api.listRequestBodies('POST /auth/verify')).toMatchObject([
      { email: 'ann@example.com', code: '123456' },
    ]);
  });

  test('a malformed email is refused beside the field', async () => {
    await requestCode('ann@');

    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  });

  test('an email that only the server refuses gets the same message', async () => {
    environment.api.setHandler('POST /auth/request-code', () =>
      buildErrorResponse(422, 'invalid_request'),
    );

    await requestCode('ann@example.invalid');

    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  });

  test("the privacy policy opens from the server's address", async () => {
    await pressButton('Privacy policy');

    expect(environment.adapters.system.openBrowser).toHaveBeenCalledWith(
      expect.stringMatching(/^https:.+\/privacy$/),
    );
  });

  test.each([
    ['20', '1 minute'],
    ['3540', '59 minutes'],
    ['86000', '24 hours'],
  ])('a lockout of %s seconds is shown as %s', async (retryAfter, expectedDuration) => {
    const response = buildErrorResponse(429, 'rate_limited');
    response.headers.set('Retry-After', retryAfter);
    environment.api.setHandler('POST /auth/request-code', () => response);

    await requestCode();

    expect(
      await screen.findByText(`Too many tries. Please try again in ${expectedDuration}.`),
    ).toBeOnTheScreen();
  });

  test('an unreachable server shows a retry message and keeps the email', async () => {
    environment.api.setHandler('POST /auth/request-code', () =>
      Promise.reject(new Error('Timeout')),
    );

    await requestCode();

    expect(await screen.findByText(/try again/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ann@example.com');
  });

  test('a refused code shows "Code not valid" and stores nothing', async () => {
    environment.api.setHandler('POST /auth/verify', () => buildErrorResponse(401, 'invalid_code'));
    await requestCode();

    await fillField('Sign-in code', '000000');

    expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
    expect(environment.adapters.secureStorage.items.size).toBe(0);
  });

  describe('after a refused code', () => {
    beforeEach(async () => {
      environment.api.setHandler('POST /auth/verify', () =>
        buildErrorResponse(401, 'invalid_code'),
      );
      await requestCode();
      await fillField('Sign-in code', '000000');
      await screen.findByText('Code not valid');
    });

    test('a new code is suggested', () => {
      expect(screen.getByText(/or send a new code/)).toBeOnTheScreen();
    });

    test('the same digits are not sent again, by Continue or by retyping', async () => {
      await pressButton('Continue');
      for (const text of ['00000', '000000', '000001']) await fillField('Sign-in code', text);

      await screen.findByText('Code not valid');
      expect(environment.api.listRequestBodies('POST /auth/verify')).toMatchObject([
        { code: '000000' },
        { code: '000001' },
      ]);
    });
  });

  test('a code that met a network error can be sent again', async () => {
    environment.api.setHandler('POST /auth/verify', () => Promise.reject(new Error('Timeout')));
    await requestCode();

    await fillField('Sign-in code', '123456');

    await screen.findByText(/try again/);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  test('a password signs in', async () => {
    await fillField('Email', 'ann@example.com');
    await pressButton('Use a password instead');
    await fillField('Password', 'correct horse battery');

    await pressButton('Sign in');

    expect(await screen.findByText('Ann & Ben')).toBeOnTheScreen();
  });

  test('a release build refuses a server address without HTTPS', async () => {
    await pressButton('Server address');
    await fillField('Address', 'http://example.com');

    await pressButton('Save');

    expect(await screen.findByText(/has to start with https/)).toBeOnTheScreen();
  });

  test('requests go to a changed server address', async () => {
    await pressButton('Server address');
    await fillField('Address', 'Other.test/');
    await pressButton('Save');

    await requestCode();

    await screen.findByText('Check your email');
    expect(environment.api.requests.at(-1).url).toBe('https://other.test/auth/request-code');
  });
});

describe('profile setup', () => {
  beforeEach(async () => {
    Object.assign(environment.api.user, { displayName: null, coupleId: null });
    environment.adapters.clock.getTimeZone.mockReturnValue('Europe/Lisbon');
    await renderApp(environment);
    await fillField('Your name', ' Ann ');
  });

  test("the profile defaults to the phone's time zone", async () => {
    await pressButton('Continue');

    await screen.findByText('Bring in your person');
    expect(environment.api.user).toMatchObject({ displayName: 'Ann', timeZone: 'Europe/Lisbon' });
  });

  test('a time zone is found by the name of a city in it', async () => {
    await pressButton(/^Time zone/);
    await fillField('Search cities and countries', 'mumbai');
    await pressButton(/Kolkata/);

    await pressButton('Continue');

    await screen.findByText('Bring in your person');
    expect(environment.api.user.timeZone).toBe('Asia/Kolkata');
  });
});
