import escapeRegExp from 'lodash/escapeRegExp';

import type { AppDriver } from '../support/app-driver';
import { createTranslator } from '../support/catalogs';

/** A message's placeholders, and its `context` if it has one. */
type MessageValues = Record<string, string>;

/** Longer than any transition. */
const TRANSITION_TIMEOUT_MS = 500;

/** Runs in the page. CSS animations ignore its clock, and a spinner's never ends. */
function finishCssAnimations() {
  for (const animation of document.getAnimations()) {
    if (animation.effect.getComputedTiming().endTime !== Infinity) animation.finish();
  }
}

/** Navigates the app in any language. Each `message` is the English text in the catalogues. */
export class Tour {
  readonly translate: ReturnType<typeof createTranslator>;

  constructor(
    readonly app: AppDriver,
    language: string,
    private readonly onScreen: (screenName: string) => Promise<void>,
  ) {
    this.translate = createTranslator(language);
  }

  async inspectScreen(screenName: string) {
    await this.app.page.clock.runFor(TRANSITION_TIMEOUT_MS);
    await this.app.page.evaluate(finishCssAnimations);
    await this.onScreen(screenName);
  }

  /** The label can continue after a comma or a colon, as in "Together, your turn". */
  getControl(role: 'button' | 'tab' | 'radio' | 'switch', message: string, values?: MessageValues) {
    const name = new RegExp(`^${escapeRegExp(this.translate(message, values))}($|[,，:：])`);
    return this.app.page.getByRole(role, { name }).first();
  }

  pressButton(message: string, values?: MessageValues) {
    return this.getControl('button', message, values).click();
  }

  /** Presses the button that contains `text`, which a partner wrote. */
  openRecord(text: string) {
    return this.app.page.getByRole('button', { name: text }).first().click();
  }

  openTab(message: string) {
    return this.getControl('tab', message, { context: 'tab' }).click();
  }

  openSegment(message: string) {
    return this.getControl('tab', message).click();
  }

  fillField(message: string, text: string) {
    return this.app.getField(this.translate(message)).fill(text);
  }

  /** Inspects the screen that a button opens, and returns with `closeMessage`. */
  async visitScreen(message: string, closeMessage = 'Back') {
    await this.pressButton(message);
    await this.inspectScreen(message);
    await this.pressButton(closeMessage);
    await this.app.page.clock.runFor(TRANSITION_TIMEOUT_MS);
  }

  visitSheet(message: string) {
    return this.visitScreen(message, 'Close');
  }

  async visitRecord(text: string, closeMessage = 'Back') {
    await this.openRecord(text);
    await this.inspectScreen(text);
    await this.pressButton(closeMessage);
  }

  async visitSegment(message: string) {
    await this.openSegment(message);
    await this.inspectScreen(message);
  }
}
