import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import licenses from '../../assets/licenses.json';
import { ListCard } from '../../components/ListCard';
import { Screen, useListContentStyle } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';

type LicenseNotice = (typeof licenses)[number];

export const LicensesScreen = () => {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);

  return (
    <Screen header={<StackHeader title={t('settings.about.licenses')} />} isScrollable={false}>
      <FlatList
        data={licenses}
        keyExtractor={({ name }) => name}
        contentContainerStyle={contentStyle}
        renderItem={({ item }) => (
          <ListCard title={item.name} subtitle={item.license} onPress={() => setOpenNotice(item)} />
        )}
      />
      {openNotice && (
        <Sheet title={openNotice.name} onClose={() => setOpenNotice(null)}>
          <Text variant="secondary">{openNotice.text}</Text>
        </Sheet>
      )}
    </Screen>
  );
};
