import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { formatDate, formatWeekday } from '@/formatting/date-text';

import type { DeckController } from '../use-deck-controller';

const OTHER_TABS = [
  { label: 'Habits', icon: 'list', href: '/habits' },
  { label: 'Trends', icon: 'chart', href: '/trends' },
  { label: 'Settings', icon: 'sliders', href: '/settings' },
] as const;

interface CoverMenuProps {
  controller: DeckController;
  isVisible: boolean;
  onClose: () => void;
}

/** Stands in for the tab bar and the header, which the cover has no room for. */
export function CoverMenu({ controller, isVisible, onClose }: CoverMenuProps): ReactNode {
  const { deck, status, dayClosing } = controller;
  const router = useRouter();

  function selectItem(runCommand: () => void): void {
    onClose();
    runCommand();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={`${formatWeekday(deck.date)}, ${formatDate(deck.date)}`}
      onClose={onClose}
    >
      <ListGroup>
        {OTHER_TABS.map(({ label, icon, href }) => (
          <ListRow
            key={href}
            label={label}
            icon={icon}
            onPress={() => selectItem(() => router.navigate(href))}
          />
        ))}
        {status === 'inProgress' && (
          <ListRow
            label="Close the day"
            icon="moon"
            trailing={null}
            onPress={() => selectItem(dayClosing.requestClose)}
          />
        )}
      </ListGroup>
      <Button label="Back to Today" variant="text" onPress={onClose} />
    </Sheet>
  );
}
