import type { SceneId } from './scenes';

/** Keywords are lower case and separated by spaces. */
export interface SuggestionRule {
  word: string;
  sceneId: SceneId;
  /** Keywords that name the activity itself. */
  activities: string;
  /** Related keywords, which apply only when the title names no activity. */
  topics?: string;
}

/** When a title has the topics of several rules, the earliest rule applies. */
export const SUGGESTION_RULES: SuggestionRule[] = [
  { word: 'Walk', sceneId: 'trail', activities: 'walk walks walking stroll', topics: 'steps' },
  { word: 'Ride', sceneId: 'trail', activities: 'ride cycle cycling', topics: 'bike' },
  { word: 'Rise', sceneId: 'trail', activities: 'wake', topics: 'sunrise' },
  { word: 'Hike', sceneId: 'summit', activities: 'hike hiking' },
  { word: 'Climb', sceneId: 'summit', activities: 'climb climbing bouldering' },
  {
    word: 'Train',
    sceneId: 'summit',
    activities: 'train training exercise workout lift lifting',
    topics: 'gym strength weights cardio plank squats pushups push-ups pull-ups',
  },
  { word: 'Run', sceneId: 'coast', activities: 'run running jog jogging', topics: '5k 10k' },
  { word: 'Swim', sceneId: 'coast', activities: 'swim swimming', topics: 'pool' },
  {
    word: 'Stretch',
    sceneId: 'blossom',
    activities: 'stretch stretching yoga pilates',
    topics: 'mobility posture',
  },
  { word: 'Dance', sceneId: 'blossom', activities: 'dance dancing' },
  { word: 'Create', sceneId: 'blossom', activities: 'draw drawing paint painting sketch' },
  {
    word: 'Breathe',
    sceneId: 'lake',
    activities: 'breathe breathing meditate meditation',
    topics: 'mindful mindfulness quiet calm',
  },
  { word: 'Pray', sceneId: 'lake', activities: 'pray prayer prayers' },
  { word: 'Reflect', sceneId: 'lake', activities: 'reflect gratitude', topics: 'grateful' },
  { word: 'Grow', sceneId: 'orchard', activities: 'gardening', topics: 'garden plant plants' },
  { word: 'Drink', sceneId: 'falls', activities: 'drink hydrate', topics: 'water' },
  { word: 'Floss', sceneId: 'falls', activities: 'floss flossing' },
  { word: 'Cook', sceneId: 'orchard', activities: 'cook cooking bake' },
  {
    word: 'Eat well',
    sceneId: 'orchard',
    activities: 'eat eating',
    topics: 'breakfast fruit salad vegetables veggies protein',
  },
  { word: 'Read', sceneId: 'cabin', activities: 'read reading', topics: 'book books chapter' },
  { word: 'Tidy', sceneId: 'cabin', activities: 'tidy clean declutter', topics: 'dishes laundry' },
  {
    word: 'Write',
    sceneId: 'rooftops',
    activities: 'write writing journal journaling',
    topics: 'diary',
  },
  {
    word: 'Learn',
    sceneId: 'balloons',
    activities: 'learn learning study studying',
    topics: 'lesson flashcards vocabulary language english french german japanese spanish',
  },
  {
    word: 'Focus',
    sceneId: 'rooftops',
    activities: 'focus code coding',
    topics: 'homework thesis',
  },
  { word: 'Play', sceneId: 'aurora', activities: 'play', topics: 'guitar piano violin drums' },
  { word: 'Connect', sceneId: 'aurora', activities: 'call', topics: 'family friend friends' },
  { word: 'Sleep', sceneId: 'dunes', activities: 'sleep asleep nap', topics: 'bedtime' },
];
