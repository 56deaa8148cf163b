import type { IssuedCode } from '@sales-crm/core/team/credentials';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Platform, Share, View } from 'react-native';
import { formatDayAndTime } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { serverAddress } from '../../store/team';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

/** Shows a new invite or reset code, with a message that tells its receiver what to do. */
export function CodeSheet({
  kind,
  issued,
  onClose,
}: {
  kind: 'invite' | 'reset';
  issued: IssuedCode;
  onClose(): void;
}) {
  const { org } = useViewer();
  const [isCopied, setCopied] = useState(false);
  const message = t(`team.codes.${kind}.message`, { code: issued.code, org: org.name, address: serverAddress() });
  return (
    <Sheet title={t(`team.codes.${kind}.title`)} onClose={onClose}>
      <View className="items-center rounded-2xl bg-tint p-4">
        <Text size="display" strong tone="brand-deep" selectable>
          {issued.code}
        </Text>
      </View>
      <Text size="small" tone="quiet">
        {t('team.codes.terms', { until: formatDayAndTime(issued.expiresAt) })}
      </Text>
      {Platform.OS !== 'web' && (
        <Button label={t('team.codes.share')} icon="share-2" onPress={() => Share.share({ message })} />
      )}
      <Button
        label={t(isCopied ? 'team.codes.copied' : 'team.codes.copy')}
        kind="outline"
        icon={isCopied ? 'check' : 'copy'}
        onPress={async () => setCopied(await setStringAsync(message))}
      />
    </Sheet>
  );
}
