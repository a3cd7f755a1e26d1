import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NOTIFICATION_CATEGORIES } from '#domain/users';
import { Group } from '#src/components/basics/Group';
import { SectionTitle } from '#src/components/basics/Section';
import { showErrorToast } from '#src/components/basics/Toast';
import { Choice } from '#src/components/inputs/Choice';
import { Toggle } from '#src/components/inputs/Toggle';
import { useIsOnline } from '#src/redux/offline/connection';
import { useUpdateProfileMutation } from '#src/redux/users/profile';
import { useUser } from '#src/redux/users/session';
import { PushBanner } from './PushBanner';

/** @import { Locale, NotifPrefs } from '#domain/schemas/users' */

/**
 * Each language is named in itself, so that it can be found by someone who cannot read the other.
 * @type {{ value: Locale, label: string }[]}
 */
const LANGUAGES = [
  { value: 'fr', label: 'Français' },
  { value: 'en', label: 'English' },
];

/** Staff are never told of meetings or news: they publish them. */
const CATEGORIES_BY_ROLE = {
  coowner: NOTIFICATION_CATEGORIES,
  staff: NOTIFICATION_CATEGORIES.filter((category) => category !== 'meetings' && category !== 'news'),
};

/** @param {{ category: keyof NotifPrefs }} props */
function CategoryToggle({ category }) {
  const { t } = useTranslation();
  const { notifPrefs, role } = useUser();
  const isOnline = useIsOnline();
  const [updateProfile] = useUpdateProfileMutation();
  const [wanted, setWanted] = useState(/** @type {boolean | null} */ (null));

  const change = async (/** @type {boolean} */ isOn) => {
    if (wanted !== null) return;
    setWanted(isOn);
    await updateProfile({ notifPrefs: { [category]: isOn } })
      .unwrap()
      .catch(showErrorToast);
    setWanted(null);
  };
  return (
    <Toggle
      label={t(`profile.categories.${category}`)}
      detail={t(`profile.categoryDetails.${role}.${category}`)}
      value={wanted ?? notifPrefs[category] ?? true}
      disabled={!isOnline}
      onChange={change}
    />
  );
}

/** Settings that apply as soon as they are tapped. */
export function Preferences() {
  const { t } = useTranslation();
  const user = useUser();
  const [updateProfile] = useUpdateProfileMutation();
  return (
    <>
      <Group gap="l">
        <SectionTitle title={t('profile.language')} />
        <Choice
          label={t('profile.language')}
          isLabelHidden
          options={LANGUAGES}
          value={user.locale}
          onChange={(locale) => updateProfile({ locale }).unwrap().catch(showErrorToast)}
        />
      </Group>
      <Group>
        <View>
          <SectionTitle title={t('profile.notifications')} />
          {CATEGORIES_BY_ROLE[user.role].map((category) => (
            <CategoryToggle key={category} category={category} />
          ))}
        </View>
        <PushBanner />
      </Group>
    </>
  );
}
