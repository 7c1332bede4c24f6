import { useRouter } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { findLinkedPerson } from '@/domain/people';
import { selectPeople } from '@/stores/people-selectors';
import { useAppState } from '@/stores/runtime-context';

interface PersonPickerProps {
  label: string;
  personId: string | null;
  onChange: (personId: string | null) => void;
}

/** Chooses one supporter or none. A supporter who is added from here becomes the choice. */
export function PersonPicker({ label, personId, onChange }: PersonPickerProps): ReactNode {
  const router = useRouter();
  const people = useAppState(selectPeople);
  const selectedPerson = findLinkedPerson(people, personId);
  const idsBeforeAddingRef = useRef<string[] | null>(null);

  useEffect(() => {
    const previousIds = idsBeforeAddingRef.current;
    const addedPerson = previousIds && people.find(({ id }) => !previousIds.includes(id));
    if (!addedPerson) return;

    idsBeforeAddingRef.current = null;
    onChange(addedPerson.id);
  }, [people, onChange]);

  function addPerson(): void {
    idsBeforeAddingRef.current = people.map(({ id }) => id);
    router.navigate('/people/person');
  }

  return (
    <ChipGroup label={label}>
      <Chip label="Just me" isSelected={!selectedPerson} onPress={() => onChange(null)} />
      {people.map((person) => (
        <Chip
          key={person.id}
          label={person.name}
          isSelected={person === selectedPerson}
          onPress={() => onChange(person.id)}
        />
      ))}
      <Chip icon="plus" label="Add someone" onPress={addPerson} />
    </ChipGroup>
  );
}
