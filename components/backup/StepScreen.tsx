import type { PropsWithChildren, ReactNode } from 'react';
import { useBackHandler } from '../../hooks/useBackHandler';
import { PageTitle } from '../PageTitle';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { StepProgress } from '../StepProgress';

/** What a flow tells each of its steps. */
export type StepFrame = {
  headerTitle?: string;
  progress?: { stepNumber: number; stepCount: number };
  onBack: () => void;
};

type Props = PropsWithChildren<{ frame: StepFrame; title: string; message: string; footer?: ReactNode }>;

/** One step of a flow that has no route of its own, so Android's Back also calls `onBack`. */
export const StepScreen = ({ frame, title, message, footer, children }: Props) => {
  useBackHandler(true, frame.onBack);
  return (
    <Screen
      header={
        <>
          <StackHeader title={frame.headerTitle} onBack={frame.onBack} />
          {frame.progress && <StepProgress {...frame.progress} />}
        </>
      }
      hero={<PageTitle title={title} message={message} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
};
