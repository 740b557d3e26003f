import { StyleSheet, View } from 'react-native';
import { BeadPattern } from '../../components/abacus/BeadPattern';
import { Card } from '../../components/Card';
import { ResponsiveColumns } from '../../components/ResponsiveColumns';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import { TitleHeader } from '../../components/TitleHeader';
import { APP_VERSION } from '../../content/appVersion';
import { LICENCE_TEXTS } from '../../content/licences';
import { SPACING } from '../../theme/tokens';
import { LicenceSection } from './LicenceSection';

export function AboutScreen() {
  return (
    <ScrollScreen header={<TitleHeader title="About" />}>
      <ResponsiveColumns
        first={
          <>
            <Card style={styles.identity}>
              <BeadPattern value={183} maxWidth={76} maxHeight={104} />
              <View style={styles.text}>
                <Text preset="titleLarge">Pachi</Text>
                <Text preset="caption" color="mutedText">
                  {`Version ${APP_VERSION}`}
                </Text>
                <Text preset="bodySmall">
                  Named after pachi-pachi, the Japanese word for the sound of
                  soroban beads.
                </Text>
              </View>
            </Card>
            <Card>
              <Text preset="title" role="heading">
                Privacy
              </Text>
              <Text>
                Pachi collects nothing. It has no account, no ads and no
                tracking, and it never uses the internet. Your settings and
                progress stay on this device, and go when you delete the app.
              </Text>
            </Card>
          </>
        }
        second={
          <>
            <Text
              preset="label"
              role="heading"
              color="mutedText"
              style={styles.sectionTitle}
            >
              Open-source licences
            </Text>
            {Object.entries(LICENCE_TEXTS).map(([licenceId, terms]) => (
              <LicenceSection
                key={licenceId}
                licenceId={licenceId}
                terms={terms}
              />
            ))}
          </>
        }
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter },
  text: { flex: 1, gap: 2 },
  sectionTitle: { paddingLeft: SPACING.xs, paddingTop: SPACING.xs },
});
