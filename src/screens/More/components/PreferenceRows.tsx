import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/Icon';
import { MenuRow } from '../../../components/MenuRow';
import { OptionSheet } from '../../../components/OptionSheet';
import type { SingleChoiceProps } from '../../../components/SegmentedControl';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../i18n/language';
import { useLanguage } from '../../../i18n/useLanguage';
import { languageChanged, themeChanged } from '../../../modules/preferences/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { THEME_PREFERENCES } from '../../../theme/colors';

interface ChoiceRowProps<Value extends string> extends SingleChoiceProps<Value> {
  icon: IconName;
  label: string;
}

function ChoiceRow<Value extends string>({
  icon,
  label,
  ...choice
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = choice.options.find(({ value }) => value === choice.selectedValue);
  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...choice} title={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  return (
    <ChoiceRow
      icon="language-outline"
      label={t('more.language')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      selectedValue={language}
      onSelect={(value) => dispatch(languageChanged(value))}
    />
  );
}

export function ThemeRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const theme = useAppSelector((state) => state.preferences.theme);
  return (
    <ChoiceRow
      icon="moon-outline"
      label={t('more.theme')}
      options={THEME_PREFERENCES.map((value) => ({ value, label: t(`more.themes.${value}`) }))}
      selectedValue={theme}
      onSelect={(value) => dispatch(themeChanged(value))}
    />
  );
}
