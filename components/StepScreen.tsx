import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useBackHandler } from '../hooks/useBackHandler';
import { PageTitle } from './PageTitle';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';
import { StepProgress } from './StepProgress';

/** What a flow tells each of its steps. */
export type StepFrame = {
  headerTitle?: string;
  progress?: { stepNumber: number; stepCount: number };
  onBack: () => void;
};

type Props = PropsWithChildren<{
  frame: StepFrame;
  title: string;
  message: string;
  footer?: ReactNode;
  /** The iOS swipe leaves the whole flow, so only its first step allows it. */
  isFirstStep?: boolean;
}>;

/** One step of a flow that has no route of its own, so Android's Back also calls `onBack`. */
export const StepScreen = ({ frame, title, message, footer, isFirstStep = false, children }: Props) => {
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.setOptions({ gestureEnabled: isFirstStep }), [navigation, isFirstStep]);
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
