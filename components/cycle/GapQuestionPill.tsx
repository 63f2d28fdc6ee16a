import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';
import type { CompletedCycle } from '../../types/cycle';
import { NoticePill } from '../NoticePill';
import { GapQuestionSheet } from './GapQuestionSheet';
import { useCycleText } from './useCycleText';

/** Keeps the question about an unlogged bleeding beside an estimate. */
export const GapQuestionPill = ({ gap }: { gap: CompletedCycle | null }) => {
  const { t, term } = useCycleText();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {gap && (
        <NoticePill
          icon={CircleQuestionMark}
          tone="change"
          label={t('cycle.gap.pill', { term, lengthDays: gap.lengthDays })}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <GapQuestionSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};
