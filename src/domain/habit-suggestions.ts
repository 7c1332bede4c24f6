import { SUGGESTION_RULES, type SuggestionRule } from './habit-suggestion-rules';
import type { Habit } from './records';
import { SCENE_IDS, type SceneId } from './scenes';
import { getTextLength, MAX_LENGTHS, normalizeText, truncateText } from './text-fields';

/** A title with one of these names something to avoid, so its activity must not be the word. */
const NEGATION_KEYWORDS = "no not don't don’t stop quit avoid less";
const NEGATED_TITLE_WORD = 'Resist';

const STOP_WORDS =
  'a an the my to of for at in on and do go get take make have one daily every morning evening min minute minutes';

/** Proposes a word and a scene. The word is valid for every valid title, and empty for a blank one. */
export function suggestPoster(title: string): Pick<Habit, 'word' | 'sceneId'> {
  const text = normalizeText(title);
  const tokens = text.split(/[\s,.:;!?()"“”/]+/).filter((token) => token !== '');
  const isNegated = tokens.some((token) => hasKeyword(NEGATION_KEYWORDS, token));

  const rule = isNegated ? undefined : findRule(tokens);
  if (rule) return { word: rule.word, sceneId: rule.sceneId };

  const sceneId = getFallbackScene(text);
  if (getTextLength(text) <= MAX_LENGTHS.word) return { word: toHeadline(text), sceneId };
  if (isNegated) return { word: NEGATED_TITLE_WORD, sceneId };
  return { word: toHeadline(tokens.find(isSignificantToken) ?? text), sceneId };
}

function hasKeyword(keywords: string, token: string): boolean {
  return keywords.split(' ').includes(token.toLowerCase());
}

function findRule(tokens: string[]): SuggestionRule | undefined {
  for (const token of tokens) {
    const rule = SUGGESTION_RULES.find(({ activities }) => hasKeyword(activities, token));
    if (rule) return rule;
  }
  return SUGGESTION_RULES.find(({ topics = '' }) =>
    tokens.some((token) => hasKeyword(topics, token)),
  );
}

function isSignificantToken(token: string): boolean {
  return !hasKeyword(STOP_WORDS, token) && !/^\d/.test(token);
}

/** Depends only on the first character, so that the scene does not change with each keystroke. */
function getFallbackScene(text: string): SceneId {
  const codePoint = text.codePointAt(0) ?? 0;
  return SCENE_IDS[codePoint % SCENE_IDS.length] ?? SCENE_IDS[0];
}

function toHeadline(text: string): string {
  return truncateText(text.charAt(0).toUpperCase() + text.slice(1), MAX_LENGTHS.word);
}
