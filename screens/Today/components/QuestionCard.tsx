import { Button } from '../../../components/Button';
import type { IconComponent } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import type { Tone } from '../../../theme/colors';

type Props = {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  answers: { label: string; onPress: () => void }[];
};

/** The answers look alike, because the app recommends none of them. */
export const QuestionCard = ({ icon, tone, title, message, answers }: Props) => (
  <ListCard icon={icon} tone={tone} title={title} subtitle={message}>
    {answers.map(({ label, onPress }) => (
      <Button key={label} isCompact variant="tonal" tone={tone} label={label} onPress={onPress} />
    ))}
  </ListCard>
);
