import { BannerScreen } from '../../components/BannerScreen';
import { LinkCard } from '../../components/LinkCard';
import { ResponsiveColumns } from '../../components/ResponsiveColumns';
import { Text } from '../../components/Text';
import { APP_VERSION } from '../../content/appVersion';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { AbacusSettingsCard } from './AbacusSettingsCard';
import { ResetCard } from './ResetCard';
import { ThemeCard } from './ThemeCard';

export function SettingsScreen() {
  const navigation = useStackNavigation();
  return (
    <BannerScreen
      banner={
        <Text preset="heading" role="heading" color="onHeader">
          Settings
        </Text>
      }
    >
      <ResponsiveColumns
        first={<ThemeCard />}
        second={<AbacusSettingsCard />}
      />
      <ResponsiveColumns
        first={<ResetCard />}
        second={
          <LinkCard
            icon="information-outline"
            accent="indigo"
            title="About"
            caption={`Version ${APP_VERSION} · Privacy · Licences`}
            onPress={() => navigation.navigate('About')}
          />
        }
      />
    </BannerScreen>
  );
}
