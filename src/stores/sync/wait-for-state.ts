import type { AppState } from '../app-state';
import type { Runtime } from '../runtime';

export async function waitForState(
  { store }: Runtime,
  predicate: (state: AppState) => boolean,
): Promise<void> {
  if (predicate(store.getState())) return;

  await new Promise<void>((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (!predicate(state)) return;
      unsubscribe();
      resolve();
    });
  });
}
