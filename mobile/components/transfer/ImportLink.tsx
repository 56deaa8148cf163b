import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/i18n';
import { Button } from '../common/Button';

/** Leads from an empty list to the import. */
export function ImportLink() {
  const navigation = useNavigation();
  return (
    <Button label={t('transfer.fromSpreadsheet')} kind="link" onPress={() => navigation.navigate('ImportExport')} />
  );
}
