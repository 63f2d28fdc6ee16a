import { LoadError } from '../../components/QueryView';
import { Screen } from '../../components/Screen';

type Props = { error: unknown; onRetry: () => void };

export const DatabaseErrorScreen = ({ onRetry }: Props) => (
  <Screen>
    <LoadError onRetry={onRetry} />
  </Screen>
);
