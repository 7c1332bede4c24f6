import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import { selectGoals, selectPeople } from '@/stores/people-selectors';
import { useAppState } from '@/stores/runtime-context';
import { selectIsPro } from '@/stores/selectors';

import { EntrySection } from './entry-section';
import { LockedPeopleScreen } from './locked-people-screen';
import { PersonalWordCard } from './personal-word-card';
import { SupporterRow } from './supporter-row';

export function PeopleScreen(): ReactNode {
  const router = useRouter();
  const isPro = useAppState(selectIsPro);
  const people = useAppState(selectPeople);
  const goals = useAppState(selectGoals);
  if (!isPro) return <LockedPeopleScreen />;

  return (
    <Screen header={<TitleBar title="People & Why" />}>
      <PersonalWordCard />
      <EntrySection
        title="Supporters"
        addLabel="Add supporter"
        onAdd={() => router.navigate('/people/person')}
        prompt={{
          sceneId: 'aurora',
          question: 'Who’s in your corner?',
          explanation: 'A partner, a child, a pet, a mentor. Your cards will name them.',
        }}
      >
        {people.map((person) => (
          <SupporterRow key={person.id} person={person} />
        ))}
      </EntrySection>
      <EntrySection
        title="Goals"
        addLabel="Add goal"
        onAdd={() => router.navigate('/people/goal')}
        prompt={{
          sceneId: 'summit',
          question: 'What is it all for?',
          explanation: 'Put it in your own words. Your cards will quote it back to you.',
        }}
      >
        {goals.map((goal) => (
          <ListRow
            key={goal.id}
            label={`“${goal.reasonText}”`}
            onPress={() => router.navigate({ pathname: '/people/goal', params: { id: goal.id } })}
          />
        ))}
      </EntrySection>
    </Screen>
  );
}
