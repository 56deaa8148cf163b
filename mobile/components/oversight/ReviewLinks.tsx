import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { Button } from '../common/Button';

/** The rest of a pipeline review. */
export function ReviewLinks() {
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        kind="outline"
        className="grow"
        label={t('oversight.changes.title')}
        onPress={() => navigation.navigate('PipelineChanges')}
      />
      <Button
        kind="outline"
        className="grow"
        label={t('oversight.losses.title')}
        onPress={() => navigation.navigate('Losses')}
      />
    </View>
  );
}
