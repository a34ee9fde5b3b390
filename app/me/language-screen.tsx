import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Caption } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { ListRow, RowGroup } from '@/components/list-row';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { Touchable } from '@/components/touchable';
import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import { useServices } from '@/hooks/use-services';
import { getPhoneLanguage, type LanguagePreference } from '@/services/language';

interface LanguageOptionProps {
  language: LanguagePreference;
  title: string;
  subtitle?: string;
}

function LanguageOption({ language, title, subtitle }: LanguageOptionProps): ReactElement {
  const { preferences } = useServices();
  const isSelected = useStore(preferences.state, (state) => state.language === language);
  return (
    <Touchable
      role="radio"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-checked={isSelected}
      accessibilityLanguage={language === 'system' ? undefined : language}
      onPress={() => void preferences.updatePreferences({ language })}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color="primary"
          />
        }
      />
    </Touchable>
  );
}

export function LanguageScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title={t`Language`} subtitle={t`On this phone only`} />}>
      <ScrollBody>
        <RowGroup>
          <LanguageOption
            language="system"
            title={t`Same as my phone`}
            subtitle={LANGUAGE_NAMES[getPhoneLanguage()]}
          />
        </RowGroup>
        <RowGroup>
          {LANGUAGES.map((language) => (
            <LanguageOption key={language} language={language} title={LANGUAGE_NAMES[language]} />
          ))}
        </RowGroup>
        <Caption isCentered>
          {t`You both get the same question, each in your own language. What you write is never translated.`}
        </Caption>
      </ScrollBody>
    </Screen>
  );
}
