import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PersonEditor } from '@/features/people/person-editor';

export default function PersonRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <PersonEditor key={id} personId={id} />;
}
