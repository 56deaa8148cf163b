import { useNavigation } from '@react-navigation/native';
import { countProducts, listProducts } from '@sales-crm/core/products/queries';
import { useState } from 'react';
import { View } from 'react-native';
import { dotted, formatMoney, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { usePagedQuery, useQuery, useViewer } from '../../store/hooks';
import { AddButton, Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { ChipRow, ChoiceChips } from '../common/Chips';
import { EmptyState, NoMatches } from '../common/EmptyState';
import { all } from '../common/options';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { Pill } from '../common/Pill';
import { SearchBox } from '../common/SearchBox';
import { Text } from '../common/Text';
import { ImportLink } from '../transfer/ImportLink';
import { skuText } from './skuText';

const activeOptions = [
  all,
  { value: true, label: t('products.active') },
  { value: false, label: t('products.inactive') },
];

export function ProductListScreen() {
  const navigation = useNavigation();
  const { org } = useViewer();
  const [search, setSearch] = useState('');
  const [active, setActive] = useState<boolean | null>(null);
  const list = usePagedQuery(listProducts, { search, active });
  const count = useQuery(countProducts, { search, active }, { after: list });
  const add = () => navigation.navigate('ProductForm');
  return (
    <Page title={dotted(t('products.title'), count !== undefined && formatNumber(count))} scrolls={false}>
      <View className="px-4 pb-1">
        <SearchBox hint={t('products.searchHint')} onSearch={setSearch} />
      </View>
      <ChipRow>
        <ChoiceChips options={activeOptions} value={active} onChange={setActive} />
      </ChipRow>
      <PagedList
        list={list}
        empty={
          search || active !== null ? (
            <NoMatches />
          ) : (
            <EmptyState icon="package" title={t('products.empty')} hint={t('products.emptyHint')}>
              <Button label={t('products.add')} onPress={add} />
              <ImportLink />
            </EmptyState>
          )
        }
        renderRow={(product) => (
          <RowCard
            title={product.name}
            subtitle={skuText(product.sku)}
            recordId={product.id}
            badge={
              <>
                <Text strong>{formatMoney(product.unitPrice, org.currency)}</Text>
                {!product.active && <Pill label={t('products.inactive')} tone="grey" />}
              </>
            }
            onPress={() => navigation.navigate('ProductForm', { id: product.id })}
          />
        )}
      />
      <AddButton label={t('products.newTitle')} onPress={add} />
    </Page>
  );
}
