import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { PosterWord } from '@/features/poster/poster-word';
import { selectPersonalWord } from '@/stores/line-selectors';
import { useAppState } from '@/stores/runtime-context';

export function PersonalWordCard(): ReactNode {
  const router = useRouter();
  const word = useAppState(selectPersonalWord);

  return (
    <Touchable
      aria-label={word ? `Your word, ${word}` : 'Choose a word'}
      onPress={() => router.navigate('/people/word')}
    >
      <Card variant="highlight">
        <View style={styles.titleRow}>
          <AppText variant="overline" color="textSecondary">
            Your word
          </AppText>
          <Icon name={word ? 'pencil' : 'plus'} size={20} />
        </View>
        {word ? (
          <PosterWord word={word} fontSize={44} color="textPrimary" />
        ) : (
          <AppText variant="displaySmall" style={styles.prompt}>
            Choose a word
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          Headlines about one card in four.
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  prompt: { marginVertical: 6 },
});
