import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Section title={title} titleVariant="titleSmall">
      {children}
    </Section>
  );
}

interface PanelOptionsProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  onChange: (option: Option) => void;
}

/** Selects one of `options`. */
export function PanelOptions<Option extends string | number | boolean | null>({
  label,
  options,
  value,
  onChange,
}: PanelOptionsProps<Option>): ReactNode {
  return (
    <Section title={label}>
      <ChipGroup label={label}>
        {options.map((option) => (
          <Chip
            key={String(option)}
            label={String(option ?? 'none')}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

interface PanelActionsProps {
  label: string;
  /** Press handlers by button label. */
  actions: Record<string, () => void>;
}

export function PanelActions({ label, actions }: PanelActionsProps): ReactNode {
  return (
    <Section title={label}>
      <ChipGroup label={label}>
        {Object.entries(actions).map(([actionLabel, onPress]) => (
          <Chip key={actionLabel} label={actionLabel} onPress={onPress} />
        ))}
      </ChipGroup>
    </Section>
  );
}
