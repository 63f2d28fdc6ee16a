import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Banner } from './Banner';

type Props = { title?: string; message: string | undefined };

export const ErrorBanner = ({ title, message }: Props) => {
  useAnnouncement(message);
  return message ? <Banner icon={CircleAlert} tone="bleeding" title={title} message={message} /> : null;
};
