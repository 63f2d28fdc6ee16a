import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Palette from 'lucide-react-native/icons/palette';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import Watch from 'lucide-react-native/icons/watch';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackupSummary } from '../../components/backup/useBackupSummary';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/routes';

const SECTIONS = [
  {
    key: 'you',
    rows: [
      { key: 'profile', route: 'ProfileSettings', icon: UserRound, tone: 'accent' },
      { key: 'appearance', route: 'AppearanceSettings', icon: Palette, tone: 'accent' },
    ],
  },
  {
    key: 'reminders',
    rows: [
      { key: 'notifications', route: 'ReminderSettings', icon: Bell, tone: 'therapy' },
      { key: 'widgets', route: 'WidgetSettings', icon: Watch, tone: 'therapy' },
    ],
  },
  {
    key: 'data',
    rows: [
      { key: 'lock', route: 'LockSettings', icon: LockKeyhole, tone: 'appointment' },
      { key: 'backup', route: 'Backup', icon: CloudUpload, tone: 'appointment' },
      { key: 'import', route: 'Import', icon: Download, tone: 'appointment' },
      { key: 'export', route: 'DataExport', icon: Share, tone: 'appointment' },
      { key: 'deleteData', route: 'DeleteData', icon: Trash, tone: 'bleeding' },
    ],
  },
  {
    key: 'app',
    rows: [
      { key: 'premium', route: 'Premium', icon: Sparkles, tone: 'change' },
      { key: 'about', route: 'About', icon: Info, tone: 'accent' },
    ],
  },
] as const;

export const SettingsScreen = ({ navigation }: ScreenProps<'Settings'>) => {
  const { t } = useTranslation();
  const backupSummary = useBackupSummary();
  return (
    <Screen header={<StackHeader title={t('common.settings')} />}>
      {SECTIONS.map((section) => (
        <Fragment key={section.key}>
          <SectionHeader title={t(`settings.sections.${section.key}`)} />
          {section.rows.map(({ key, route, icon, tone }) => (
            <ListCard
              key={key}
              icon={icon}
              tone={tone}
              title={t(`settings.rows.${key}.title`)}
              subtitle={(key === 'backup' && backupSummary) || t(`settings.rows.${key}.hint`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
};
