import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n/i18n';
import { TopRow } from '../common/TabPage';
import { Text } from '../common/Text';

export function TodayScreen() {
  return (
    <View className="flex-1 bg-white px-4" style={{ paddingTop: useSafeAreaInsets().top + 12 }}>
      <TopRow>
        <Text role="heading" aria-level={1} size="title" strong>
          {t('common.today')}
        </Text>
      </TopRow>
    </View>
  );
}
