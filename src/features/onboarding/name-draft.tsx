import { createContext, use, useState, type ReactNode } from 'react';

interface NameDraft {
  firstName: string;
  setFirstName: (firstName: string) => void;
}

const NameDraftContext = createContext<NameDraft | null>(null);

/** Holds the typed name between the steps, because storing the profile ends onboarding. */
export function NameDraftProvider({ children }: { children: ReactNode }): ReactNode {
  const [firstName, setFirstName] = useState('');
  return <NameDraftContext value={{ firstName, setFirstName }}>{children}</NameDraftContext>;
}

export function useNameDraft(): NameDraft {
  const nameDraft = use(NameDraftContext);
  if (!nameDraft) throw new Error('useNameDraft requires a NameDraftProvider');
  return nameDraft;
}
