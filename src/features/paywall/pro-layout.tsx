import { useRouter } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Touchable } from '@/components/ui/touchable';
import { HEIGHTS, SPACING } from '@/constants/theme';
import { PosterHero } from '@/features/poster/poster-hero';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useReduceMotion } from '@/hooks/use-reduce-motion';

import type { BillingNotice } from './billing-notices';
import { FeatureGrid } from './feature-grid';
import type { BillingRequests } from './use-billing-requests';

const HERO_HEIGHT_FRACTIONS = { regular: 0.35, large: 0.53 };

interface ProLayoutProps {
  requests: BillingRequests;
  /** Replaces the feature list, so that the plans and their terms stay where they are. */
  notice: BillingNotice | null;
  heroSize?: keyof typeof HERO_HEIGHT_FRACTIONS;
  children: ReactNode;
}

/** What every state of the Pro screen has: the artwork, the feature list and the legal links. */
export function ProLayout({
  requests,
  notice,
  heroSize = 'regular',
  children,
}: ProLayoutProps): ReactNode {
  const router = useRouter();
  const { runningRequest, startRestore } = requests;
  const isMotionReduced = useReduceMotion();
  const scrollRef = useRef<ScrollView>(null);
  const noticeMessage = notice?.message;

  useEffect(() => {
    if (noticeMessage) scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }, [noticeMessage, isMotionReduced]);

  return (
    <Screen
      hero={<ProHero heightFraction={HERO_HEIGHT_FRACTIONS[heroSize]} />}
      scrollRef={scrollRef}
    >
      {notice ? <Notice {...notice} /> : <FeatureGrid />}
      {children}
      <View style={styles.links}>
        <FooterLink
          label={runningRequest === 'restore' ? 'Restoring…' : 'Restore purchases'}
          isDisabled={runningRequest !== null}
          onPress={startRestore}
        />
        <FooterLink label="Terms" onPress={() => router.navigate('/terms')} />
        <FooterLink label="Privacy" onPress={() => router.navigate('/privacy')} />
      </View>
    </Screen>
  );
}

function ProHero({ heightFraction }: { heightFraction: number }): ReactNode {
  const closeScreen = useCloseScreen();
  const minHeight = Math.round(useWindowDimensions().height * heightFraction);

  return (
    <PosterHero
      sceneId="summit"
      verticalPosition={0.15}
      // The indigo of the dunes keeps the clouds violet. The summit's own colour greys them.
      scrimSceneId="dunes"
      word="Sundeck Pro"
      wordFontSize={40}
      style={[styles.hero, { minHeight }]}
    >
      <IconButton icon="close" label="Close" variant="poster" onPress={closeScreen} />
    </PosterHero>
  );
}

interface FooterLinkProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

function FooterLink({ label, onPress, isDisabled = false }: FooterLinkProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.link}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.xl },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -SPACING.md,
  },
  link: { minHeight: HEIGHTS.target, justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
