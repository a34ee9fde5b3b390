import type { ReactElement } from 'react';

import { AppText, SectionLabel } from '@/components/app-text';
import { Card, GradientCard } from '@/components/card';
import { Intro } from '@/components/intro';
import { Logo } from '@/components/logo';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';

import { type Fact, FactList } from './fact-list';

const PURPOSE_FACTS: Fact[] = [
  {
    icon: 'chatbubbles-outline',
    title: 'Staying curious',
    subtitle: 'One question a day, and small signals in between.',
  },
  {
    icon: 'images-outline',
    title: 'Keeping what matters',
    subtitle: 'Memories, thanks, songs and time capsules.',
  },
  {
    icon: 'map-outline',
    title: 'Looking ahead',
    subtitle: 'Plans, wishes and the dates you count down to.',
  },
];

const EXCLUSION_FACTS: Fact[] = [
  {
    icon: 'people-outline',
    title: 'Not dating or matchmaking',
    subtitle: 'There is no feed or search. No stranger can find or contact you.',
  },
  {
    icon: 'leaf-outline',
    title: 'Not therapy or medical advice',
    subtitle: "It doesn't score you, assess you or tell you what to do.",
  },
  {
    icon: 'eye-off-outline',
    title: 'Not a way to watch each other',
    subtitle: 'No last seen, online status or location tracking. No ads or analytics either.',
  },
];

const VISIBILITY_FACTS: Fact[] = [
  {
    icon: 'heart-outline',
    title: 'Your partner',
    subtitle: 'Sees what you add to your space, and your name, photo and time zone.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Kept from your partner',
    subtitle:
      "Your email, your devices, reflections you haven't shared, and each answer until they give theirs.",
  },
  {
    icon: 'hourglass-outline',
    title: 'Kept from you both',
    subtitle: "What's inside a time capsule, until the day it opens.",
  },
  {
    icon: 'server-outline',
    title: 'Whoever runs your server',
    subtitle:
      "Can read everything stored on it, including private reflections and sealed capsules. Twinleaf isn't end-to-end encrypted.",
  },
  {
    icon: 'bug-outline',
    title: 'Crash reports',
    subtitle:
      'If the app crashes, a technical report may be sent. It never includes what you write or your photos.',
  },
];

export function AboutScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="What Twinleaf is, and isn't" />}>
      <ScrollBody>
        <GradientCard>
          <Intro
            artwork={<Logo size={72} />}
            title="One space, for the two of you"
            message="Twinleaf is for two people who are already together. Either of you can leave at any time."
          />
        </GradientCard>
        <SectionLabel>What it is for</SectionLabel>
        <FactList facts={PURPOSE_FACTS} />
        <SectionLabel>What it is not</SectionLabel>
        <FactList facts={EXCLUSION_FACTS} tone="accent" />
        <SectionLabel>Who can see what</SectionLabel>
        <FactList facts={VISIBILITY_FACTS} />
        <Card $tone="primary">
          <AppText isCentered>
            If you ever feel unwell or unsafe, please talk to a professional or call your local
            emergency services.
          </AppText>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
