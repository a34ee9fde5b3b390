import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import { getMood } from '@/app/home/check-ins/moods';
import { type PlanStatus, STATUS_STYLES } from '@/app/plans/future/plan-status';
import { findReactionOption } from '@/components/responses/reaction-options';
import type { TextFieldName } from '@/services/sync/collections';
import { formatDate } from '@/utils/date-format';
import { formatMoney, type MoneyFormat } from '@/utils/money';

interface FieldDisplay {
  label: MessageDescriptor;
  /** Defaults to `String`. It is not called with an empty value. */
  formatValue?(value: unknown, moneyFormat: MoneyFormat): string;
}

const DATE_DISPLAY = { label: msg`Date`, formatValue: (date: string) => formatDate(date) };

function formatBoolean(isTrue: boolean): string {
  return isTrue ? t`Yes` : t`No`;
}

/** How an editable field of any collection is shown. A definition's `photoFields` need no entry. */
export const FIELD_DISPLAYS: Record<TextFieldName, FieldDisplay> & Record<string, FieldDisplay> = {
  title: { label: msg`Title` },
  goalName: { label: msg`Goal` },
  artist: { label: msg`Artist` },
  caption: { label: msg`Caption` },
  text: { label: msg`Text` },
  note: { label: msg`Note` },
  placeName: { label: msg`Place` },
  link: { label: msg`Link` },
  linkText: { label: msg`Link` },
  amount: { label: msg`Amount`, formatValue: formatMoney },
  goalAmount: { label: msg`Goal amount`, formatValue: formatMoney },
  price: { label: msg`Price`, formatValue: formatMoney },
  currency: { label: msg`Currency` },
  date: DATE_DISPLAY,
  happenedOn: DATE_DISPLAY,
  startDate: DATE_DISPLAY,
  targetDate: DATE_DISPLAY,
  lat: { label: msg`Latitude`, formatValue: (degrees: number) => i18n.number(degrees) },
  lng: { label: msg`Longitude`, formatValue: (degrees: number) => i18n.number(degrees) },
  got: { label: msg`Got it`, formatValue: formatBoolean },
  isDone: {
    label: msg({ message: 'Done', context: 'step of a plan' }),
    formatValue: formatBoolean,
  },
  isFinished: { label: msg({ message: 'Finished', context: 'goal' }), formatValue: formatBoolean },
  recursYearly: { label: msg`Repeats every year`, formatValue: formatBoolean },
  mood: { label: msg`Mood`, formatValue: (value: number) => getMood(value).label },
  status: {
    label: msg`Status`,
    formatValue: (status: PlanStatus) => i18n._(STATUS_STYLES[status].label),
  },
  kind: {
    label: msg`Reaction`,
    formatValue: (kind: string) => i18n._(findReactionOption(kind)?.label ?? msg`Reaction`),
  },
  choiceIndex: {
    label: msg`Answer`,
    formatValue(choiceIndex: number) {
      const choiceNumber = choiceIndex + 1;
      return t`Choice ${choiceNumber}`;
    },
  },
  shared: {
    label: msg`Who can read it`,
    formatValue: (isShared: boolean) => (isShared ? t`Both of you` : t`Only you`),
  },
};
