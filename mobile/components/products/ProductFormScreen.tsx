import type { Row } from '@sales-crm/core/database/tables';
import { productInput } from '@sales-crm/core/products/schema';
import type { ScreenProps } from '../../app/routes';
import { t } from '../../i18n/i18n';
import { showDone } from '../../store/toasts';
import { Button, IconButton } from '../common/Button';
import { CheckField } from '../common/fields/ChoiceFields';
import { DecimalField, TextField } from '../common/fields/TextField';
import { FormPage } from '../common/FormPage';
import { useGoBack } from '../common/Page';
import { useRecordForm } from '../common/useForm';
import { useRemove } from '../common/useRemove';
import { WithRecord } from '../common/WithRecord';

function ProductForm({ product }: { product?: Row<'products'> }) {
  const goBack = useGoBack();
  const { form, id, saveThen, startAnother } = useRecordForm('products', productInput, product, {
    name: '',
    sku: '',
    unitPrice: '',
    active: true,
  });
  const addAnother = saveThen(() => {
    showDone(t('products.saved'));
    startAnother();
  });
  const remove = useRemove('products', id, t('products.deleted'));
  return (
    <FormPage
      title={t(product ? 'products.editTitle' : 'products.newTitle')}
      form={form}
      onSubmit={saveThen(goBack)}
      actions={product && <IconButton label={t('common.delete')} icon="trash-2" onPress={remove} />}
      footer={!product && <Button label={t('products.saveAndAdd')} kind="link" onPress={addAnother} />}
    >
      <TextField name="name" label={t('products.name')} required autoFocus={!product} />
      <TextField name="sku" label={t('products.sku')} kind="code" required />
      <DecimalField name="unitPrice" label={t('products.unitPrice')} hint={t('products.unitPriceHint')} required />
      <CheckField name="active" label={t('products.active')} hint={t('products.activeHint')} />
    </FormPage>
  );
}

export const ProductFormScreen = ({ route }: ScreenProps<'ProductForm'>) => (
  <WithRecord table="products" id={route.params?.id}>
    {(product) => <ProductForm product={product} />}
  </WithRecord>
);
