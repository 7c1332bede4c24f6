import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useAppState } from '@/stores/runtime-context';
import { selectIsPro } from '@/stores/selectors';

import { PersonPicker } from './person-picker';
import { ReasonField } from './reason-field';

const PERSON_LABEL = 'Who it’s for';

interface MotivationFieldsProps {
  personId: string | null;
  /** The field's text. Blank means no reason. */
  reason: string;
  reasonError: string | null;
  onChangePersonId: (personId: string | null) => void;
  onChangeReason: (reason: string) => void;
}

/** A habit's linked person and reason. Without Pro, they are rows that open the Pro screen. */
export function MotivationFields({
  personId,
  reason,
  reasonError,
  onChangePersonId,
  onChangeReason,
}: MotivationFieldsProps): ReactNode {
  const router = useRouter();
  const isPro = useAppState(selectIsPro);
  // The fields outlast a lapse, because a hidden reason that is invalid would block Save.
  const [isUnlocked, setIsUnlocked] = useState(isPro);
  if (isPro && !isUnlocked) setIsUnlocked(true);

  if (!isUnlocked) {
    return (
      <ListGroup>
        <ListRow
          icon="heart"
          label={PERSON_LABEL}
          isLocked
          onPress={() => router.navigate('/pro')}
        />
        <ListRow icon="speech" label="Reason" isLocked onPress={() => router.navigate('/pro')} />
      </ListGroup>
    );
  }

  return (
    <>
      <Section title={PERSON_LABEL}>
        <PersonPicker label={PERSON_LABEL} personId={personId} onChange={onChangePersonId} />
      </Section>
      <ReasonField
        value={reason}
        onChangeText={onChangeReason}
        error={reasonError}
        placeholder="Why it matters (optional)"
      />
    </>
  );
}
