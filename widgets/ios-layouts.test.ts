import { runInNewContext } from 'node:vm';

import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { render, screen } from '@testing-library/react-native';
import { jsx, jsxs } from 'react/jsx-runtime';

import { PALETTES } from '@/constants/palettes';
import { buildQuestion, NOW, TODAY } from '@/testing/fixtures';
import { WIDGET_DATA } from '@/testing/widget-fixtures';

import { IosDayCountWidget } from './ios-day-count-widget';
import { IosQuestionWidget } from './ios-question-widget';
import { buildDayCountTimeline, buildQuestionTimeline } from './ios-timeline';

const FAMILIES = ['systemSmall', 'systemMedium', 'accessoryCircular'];
const TIMELINE = buildDayCountTimeline(WIDGET_DATA, new Date(NOW));
const PROPS = TIMELINE[0].props;

/** Evaluates the layout's source as the extension does, so a use of its outer scope throws. */
function renderWidget(props: object, environment: object, layout = IosDayCountWidget) {
  const globals = { ...swiftUi, ...modifiers, _jsx: jsx, _jsxs: jsxs };
  return render(runInNewContext(`(${layout})`, globals)(props, environment));
}

function listTexts() {
  return screen.container.queryAll(({ props }) => 'text' in props).map(({ props }) => props.text);
}

function findModifier(type: string) {
  return screen.container
    .queryAll(({ props }) => Boolean(props.modifiers))
    .flatMap(({ props }) => props.modifiers)
    .find(({ $type }) => $type === type);
}

test('the small widget shows the day count', async () => {
  await renderWidget(PROPS, { widgetFamily: 'systemSmall' });

  expect(listTexts()).toEqual(['11', 'days together']);
});

test('the medium widget adds the next anniversary', async () => {
  await renderWidget(PROPS, { widgetFamily: 'systemMedium' });

  expect(listTexts()).toEqual([
    '11',
    'days together',
    'First date',
    'in 37 days',
    expect.stringContaining('14'),
  ]);
});

test('the Lock Screen widget shows the number alone', async () => {
  await renderWidget(PROPS, { widgetFamily: 'accessoryCircular' });

  expect(listTexts()).toEqual(['11']);
});

test.each([
  ['systemSmall', ['Twinleaf']],
  ['systemMedium', ['Twinleaf']],
  ['accessoryCircular', []],
])('%s is neutral with empty props', async (widgetFamily, expectedTexts) => {
  await renderWidget({}, { widgetFamily });

  expect(listTexts()).toEqual(expectedTexts);
});

describe.each([
  ['content', PROPS],
  ['empty props', {}],
])('with %s', (_description, props) => {
  test.each(FAMILIES)(
    '%s sets the container background that iOS requires',
    async (widgetFamily) => {
      await renderWidget(props, { widgetFamily });

      expect(findModifier('containerBackground').container).toBe('widget');
    },
  );
});

test.each(['light', 'dark'])('the background uses the %s tints', async (colorScheme) => {
  await renderWidget(PROPS, { widgetFamily: 'systemSmall', colorScheme });

  const { primaryTint, accentTint } = PALETTES.blossom[colorScheme];
  expect(findModifier('containerBackground').style.colors).toEqual([primaryTint, accentTint]);
});

test('the anniversary card is transparent on a tinted Home Screen', async () => {
  await renderWidget(PROPS, { widgetFamily: 'systemMedium', widgetRenderingMode: 'accented' });

  expect(findModifier('background').style.color).toBe('#00000000');
});

test.each(FAMILIES)('%s shows no count in the last entry', async (widgetFamily) => {
  await renderWidget(TIMELINE.at(-1).props, { widgetFamily });

  expect(listTexts()).toEqual(['Open Twinleaf to see your days']);
});

describe('the question widget', () => {
  const [{ props: questionProps }] = buildQuestionTimeline(WIDGET_DATA, new Date(NOW));

  function renderQuestionWidget(props: object) {
    return renderWidget(props, { widgetFamily: 'systemMedium' }, IosQuestionWidget);
  }

  test("shows today's question", async () => {
    await renderQuestionWidget(questionProps);

    expect(listTexts()).toEqual(["Today's question", buildQuestion(TODAY).text]);
  });

  test('opens its URL on a tap', async () => {
    await renderQuestionWidget(questionProps);

    expect(findModifier('widgetURL').url).toBe('twinleaf://question');
  });

  test('is neutral with empty props', async () => {
    await renderQuestionWidget({});

    expect(listTexts()).toEqual(['Twinleaf']);
  });

  test.each([questionProps, {}])('sets the container background (%#)', async (props) => {
    await renderQuestionWidget(props);

    expect(findModifier('containerBackground').container).toBe('widget');
  });
});
