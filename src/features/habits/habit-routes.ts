import type { Href } from 'expo-router';

/** The Pro screen, which continues to the editor after a purchase. */
export const PRO_THEN_NEW_HABIT_HREF: Href = '/pro?next=new-habit';

export function getDetailHref(habitId: string): Href {
  return { pathname: '/habit/[id]', params: { id: habitId } };
}

export function getEditorHref(habitId: string): Href {
  return { pathname: '/habit/[id]/edit', params: { id: habitId } };
}
