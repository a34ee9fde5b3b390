import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';

interface WidgetHelpText {
  sections: { title: string; steps: string[] }[];
  notes: string[];
}

function getIosHelpText(): WidgetHelpText {
  return {
    sections: [
      {
        title: t({ message: 'Add to your Home Screen', comment: 'Use the terms of iOS.' }),
        steps: [
          t`Touch and hold an empty spot on your Home Screen.`,
          t`Tap Edit, then Add Widget. On some iPhones, tap +.`,
          t`Find Twinleaf, choose a widget and tap Add Widget.`,
        ],
      },
      {
        title: t`Add to your Lock Screen`,
        steps: [
          t`Touch and hold your Lock Screen, then tap Customise.`,
          t`Tap the space for widgets and choose Twinleaf.`,
        ],
      },
    ],
    notes: [
      t`Widgets change each day, even while Twinleaf is closed. They never show your answers.`,
    ],
  };
}

function getAndroidHelpText(): WidgetHelpText {
  return {
    sections: [
      {
        title: t({ message: 'Add to your home screen', comment: 'Use the terms of Android.' }),
        steps: [
          t`Touch and hold an empty spot on your home screen.`,
          t`Tap Widgets and find Twinleaf.`,
          t`Touch and hold the one you like, then drag it into place.`,
        ],
      },
    ],
    notes: [
      t`Widgets change each day, even while Twinleaf is closed. Battery saving can delay them.`,
      t`Other apps on this phone can see widgets, so they never show anything either of you typed.`,
    ],
  };
}

export const getWidgetHelpText = Platform.OS === 'android' ? getAndroidHelpText : getIosHelpText;
