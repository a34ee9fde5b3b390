import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Row } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { RecordList } from '@/components/record-list';
import { BackHeader, Screen } from '@/components/screen';
import { useCopyText } from '@/components/use-copy-text';
import { useUnsentTexts } from '@/hooks/use-unsent-work';

export function UnsentTextScreen(): ReactElement {
  const texts = useUnsentTexts();
  const copyText = useCopyText();

  return (
    <Screen
      header={
        <BackHeader
          title={t`Unsent text`}
          rightAction={{
            icon: 'copy-outline',
            label: t`Copy all`,
            onPress: () => copyText(texts.join('\n\n')),
          }}
        />
      }
    >
      <RecordList
        items={texts.map((text, index) => ({ id: String(index), text }))}
        header={
          <Banner
            icon="phone-portrait-outline"
            tone="primary"
            message={t`This stays on your phone until the space is deleted. If you two pair again, what was waiting to sync is sent.`}
          />
        }
        renderItem={({ text }) => (
          <Card>
            <AppText selectable>{text}</AppText>
            <Row>
              <PillButton label={t`Copy`} icon="copy-outline" onPress={() => copyText(text)} />
            </Row>
          </Card>
        )}
        emptyState={<EmptyState icon="checkmark" message={t`Nothing was left unsent.`} />}
      />
    </Screen>
  );
}
