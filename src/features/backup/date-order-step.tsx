import { useState, type ReactNode } from 'react';

import { FieldError } from '@/components/ui/field-error';
import { OptionCard, OptionGroup } from '@/components/ui/option-card';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TitleBar } from '@/components/ui/title-bar';
import type { DateOrderQuestion } from '@/domain/backup/date-order';
import type { DateOrder } from '@/domain/backup/date-parsing';
import { BannerPoster } from '@/features/poster/banner-poster';
import { formatFullDate } from '@/formatting/date-text';

import { ProgressButton } from './progress-button';

const ORDER_DESCRIPTIONS: Record<DateOrder, string> = {
  dayFirst: 'The day comes first',
  monthFirst: 'The month comes first',
  yearFirst: 'The year comes first',
};

interface DateOrderStepProps {
  question: DateOrderQuestion;
  readProgress: number | null;
  onAnswer: (dateOrder: DateOrder) => void;
}

export function DateOrderStep({ question, readProgress, onAnswer }: DateOrderStepProps): ReactNode {
  const [selectedOrder, setSelectedOrder] = useState<DateOrder | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function submitAnswer(): void {
    setHasSubmitted(true);
    if (selectedOrder) onAnswer(selectedOrder);
  }

  const footer = (
    <>
      <FieldError message={hasSubmitted && !selectedOrder ? 'Choose one of the dates.' : null} />
      <ProgressButton
        label="Continue"
        busyLabel="Reading your file"
        progress={readProgress}
        onPress={submitAnswer}
      />
    </>
  );

  return (
    <Screen header={<TitleBar title="Import" />} footer={footer}>
      <BannerPoster sceneId="rooftops" word={question.dateText} caption="A date from your file" />
      <Section title="Which day is this?" titleVariant="titleSmall">
        <OptionGroup label="Which day is this?">
          {question.options.map(({ order, date }) => (
            <OptionCard
              key={order}
              title={formatFullDate(date)}
              description={ORDER_DESCRIPTIONS[order]}
              isSelected={order === selectedOrder}
              onPress={() => setSelectedOrder(order)}
            />
          ))}
        </OptionGroup>
      </Section>
    </Screen>
  );
}
