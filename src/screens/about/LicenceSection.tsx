import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { LinkCard } from '../../components/LinkCard';
import { Text } from '../../components/Text';
import { formatCount } from '../../content/formatCount';
import { LICENCE_NOTICES } from '../../content/licences';

type LicenceSectionProps = { licenceId: string; terms: string };

/** One licence. It expands to the works that use it, and its terms. */
export function LicenceSection({ licenceId, terms }: LicenceSectionProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const notices = LICENCE_NOTICES.filter(
    notice => notice.licenceId === licenceId,
  );
  return (
    <>
      <LinkCard
        icon="scale-balance"
        accent="indigo"
        title={`${licenceId} licence`}
        caption={formatCount(notices.length, 'component')}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Card>
          {notices.map(({ name, copyright }) => (
            <View key={name} accessible>
              <Text preset="captionStrong">{name}</Text>
              <Text preset="caption" color="mutedText">
                {copyright}
              </Text>
            </View>
          ))}
          <Text preset="caption">{terms}</Text>
        </Card>
      )}
    </>
  );
}
