import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { formatCount } from '@/formatting/count-text';
import { useAppState } from '@/stores/runtime-context';
import { selectCatalog, selectHabitSummaries } from '@/stores/selectors';

/** Lists the records that the deletion removes. */
export function DeletionSummary(): ReactNode {
  const summaries = useAppState(selectHabitSummaries);
  const { people, goals } = useAppState(selectCatalog);
  const longestStreak = Math.max(0, ...summaries.map((summary) => summary.progress.streak));

  return (
    <Section title="What gets deleted">
      <ListGroup>
        {summaries.length > 0 && (
          <ListRow
            icon="deck"
            label={formatCount(summaries.length, 'habit')}
            description={
              longestStreak > 1
                ? `With your ${longestStreak}-day streak and all history`
                : 'With all history'
            }
          />
        )}
        {people.length + goals.length > 0 && (
          <ListRow
            icon="heart"
            label="People & Why"
            description={`${formatCount(people.length, 'supporter')} and ${formatCount(goals.length, 'goal')}`}
          />
        )}
        <ListRow
          icon="sliders"
          label="Your name and settings"
          description="Reminders, widgets and your watch are cleared too"
        />
      </ListGroup>
    </Section>
  );
}
