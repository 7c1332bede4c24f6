import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TitleBar } from '@/components/ui/title-bar';
import { SPACING } from '@/constants/theme';

export interface LegalDocument {
  title: string;
  headline: string;
  summary: string;
  sections: { title: string; paragraphs: string[] }[];
}

export function LegalScreen({ title, headline, summary, sections }: LegalDocument): ReactNode {
  return (
    <Screen header={<TitleBar title={title} isModal />}>
      <View style={styles.document}>
        <Card variant="highlight" style={styles.summary}>
          <AppText role="heading" variant="displaySmall">
            {headline}
          </AppText>
          <AppText color="textSecondary">{summary}</AppText>
        </Card>
        {sections.map((section) => (
          <Section key={section.title} title={section.title} titleVariant="titleSmall">
            {section.paragraphs.map((paragraph) => (
              <AppText key={paragraph} color="textSecondary" selectable>
                {paragraph}
              </AppText>
            ))}
          </Section>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  document: { gap: SPACING.xl },
  summary: { gap: SPACING.sm },
});
