import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import OptionSheet from '../../components/OptionSheet';
import { setAppearance, usePreferencesStore } from '../../store/preferencesStore';
import type { AppearancePreference } from '../../theme';

const APPEARANCES: AppearancePreference[] = ['system', 'light', 'dark'];

export default function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const appearance = usePreferencesStore(state => state.appearance);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title={t('settings.appearance.title')}
        subtitle={t(`settings.appearance.${appearance}`)}
        leading={<IconTile icon={SunMoon} />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('settings.appearance.title')}
        options={APPEARANCES.map(value => ({ value, label: t(`settings.appearance.${value}`) }))}
        value={appearance}
        onChange={setAppearance}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
