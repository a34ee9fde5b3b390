import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { AppText, SectionLabel } from '@/components/app-text';
import { Card, GradientCard } from '@/components/card';
import { Intro } from '@/components/intro';
import { Logo } from '@/components/logo';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';

import { type InfoRow, InfoList } from './info-list';

function buildPurposeRows(): InfoRow[] {
  return [
    {
      icon: 'chatbubbles-outline',
      title: t`Staying curious`,
      subtitle: t`One question a day, and small signals in between.`,
    },
    {
      icon: 'images-outline',
      title: t`Keeping what matters`,
      subtitle: t`Memories, thanks, songs and time capsules.`,
    },
    {
      icon: 'map-outline',
      title: t`Looking ahead`,
      subtitle: t`Plans, wishes and the dates you count down to.`,
    },
  ];
}

function buildExclusionRows(): InfoRow[] {
  return [
    {
      icon: 'people-outline',
      title: t`Not dating or matchmaking`,
      subtitle: t`There is no feed or search. No stranger can find or contact you.`,
    },
    {
      icon: 'leaf-outline',
      title: t`Not therapy or medical advice`,
      subtitle: t`It doesn't score you, assess you or tell you what to do.`,
    },
    {
      icon: 'eye-off-outline',
      title: t`Not a way to watch each other`,
      subtitle: t`No last seen, online status or location tracking. No ads or analytics either.`,
    },
  ];
}

function buildVisibilityRows(): InfoRow[] {
  return [
    {
      icon: 'heart-outline',
      title: t`Your partner`,
      subtitle: t`Sees what you add to your space, and your name, photo and time zone.`,
    },
    {
      icon: 'lock-closed-outline',
      title: t`Kept from your partner`,
      subtitle: t`Your email, your devices, your gift ideas, reflections you haven't shared, and each answer until they give theirs.`,
    },
    {
      icon: 'hourglass-outline',
      title: t`Kept from you both`,
      subtitle: t`What's inside a time capsule, until the day it opens.`,
    },
    {
      icon: 'server-outline',
      title: t`Whoever runs your server`,
      subtitle: t`Can read everything stored on it, including private reflections and sealed capsules. Twinleaf isn't end-to-end encrypted.`,
    },
    {
      icon: 'bug-outline',
      title: t`Crash reports`,
      subtitle: t`If the app crashes, a technical report may be sent. It never includes what you write or your photos.`,
    },
  ];
}

export function AboutScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title={t`What Twinleaf is, and isn't`} />}>
      <ScrollBody>
        <GradientCard>
          <Intro
            artwork={<Logo size={72} />}
            title={t`One space, for the two of you`}
            message={t`Twinleaf is for two people who are already together. Either of you can leave at any time.`}
          />
        </GradientCard>
        <SectionLabel>{t`What it is for`}</SectionLabel>
        <InfoList rows={buildPurposeRows()} />
        <SectionLabel>{t`What it is not`}</SectionLabel>
        <InfoList rows={buildExclusionRows()} tone="accent" />
        <SectionLabel>{t`Who can see what`}</SectionLabel>
        <InfoList rows={buildVisibilityRows()} />
        <Card $tone="primary">
          <AppText
            isCentered
          >{t`If you ever feel unwell or unsafe, please talk to a professional or call your local emergency services.`}</AppText>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
