import { useNavigation } from '@react-navigation/native';
import { listProducts } from '@sales-crm/core/products/queries';
import type { LineEdit } from '@sales-crm/core/quotes/input';
import { useState } from 'react';
import { View } from 'react-native';
import { dotted, formatMoney } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { newId } from '../../../store/edits';
import { usePagedQuery, useViewer } from '../../../store/hooks';
import { reasonOf } from '../../../store/toasts';
import { Button } from '../../common/Button';
import { RowCard } from '../../common/Card';
import { EmptyState, NoMatches } from '../../common/EmptyState';
import { ChoiceTick } from '../../common/Icon';
import { PagedList } from '../../common/PagedList';
import { SearchBox } from '../../common/SearchBox';
import { Sheet } from '../../common/Sheet';
import { Text } from '../../common/Text';
import { skuText } from '../../products/skuText';
import { useLastPaid } from './lastPaid';

interface Props {
  accountId: string;
  /** The products that the quote already holds. */
  present?: string[];
  onAdd(lines: LineEdit[]): Promise<unknown>;
  onClose(): void;
}

function NoProducts({ onLeave }: { onLeave(): void }) {
  const navigation = useNavigation();
  const isAdmin = useViewer().user.role === 'admin';
  return (
    <EmptyState
      icon="package"
      title={t('products.empty')}
      hint={t(isAdmin ? 'products.emptyHint' : 'products.askAdmin')}
    >
      {isAdmin && (
        <Button
          label={t('products.newTitle')}
          kind="outline"
          onPress={() => (onLeave(), navigation.navigate('ProductForm'))}
        />
      )}
    </EmptyState>
  );
}

/** Chooses any number of products, across searches. Each becomes a line of one at the list price that the user saw. */
export function ProductPicker({ accountId, present = [], onAdd, onClose }: Props) {
  const { currency } = useViewer().org;
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<LineEdit[]>([]);
  const [problem, setProblem] = useState('');
  const list = usePagedQuery(listProducts, { search, active: true });
  const lastPaid = useLastPaid(accountId);
  const add = () => onAdd(chosen).then(onClose, (error) => setProblem(reasonOf(error)));
  return (
    <Sheet
      title={t('quotes.chooseProducts')}
      scrolls={false}
      onClose={onClose}
      footer={
        <>
          {problem ? (
            <Text role="alert" size="small" tone="red" className="text-center">
              {problem}
            </Text>
          ) : null}
          <Button
            label={t('quotes.addChosen', { count: chosen.length })}
            className="mt-2"
            disabled={chosen.length === 0}
            onPress={add}
          />
        </>
      }
    >
      <View className="px-4 pb-2">
        <SearchBox hint={t('products.searchHint')} onSearch={setSearch} />
      </View>
      <PagedList
        list={list}
        empty={search ? <NoMatches /> : <NoProducts onLeave={onClose} />}
        renderRow={({ id, name, sku, unitPrice }) => {
          const others = chosen.filter(({ productId }) => productId !== id);
          const isChosen = others.length < chosen.length;
          return (
            <RowCard
              title={name}
              subtitle={dotted(
                skuText(sku),
                formatMoney(unitPrice, currency),
                present.includes(id) && t('quotes.onQuote'),
              )}
              selected={isChosen}
              badge={
                <View role="img" aria-label={t(isChosen ? 'quotes.chosen' : 'quotes.notChosen')}>
                  <ChoiceTick isChosen={isChosen} />
                </View>
              }
              onPress={() =>
                setChosen(isChosen ? others : [...others, { id: newId(), productId: id, qty: '1', unitPrice }])
              }
            >
              {lastPaid.has(id) && (
                <Text size="small" tone="brand">
                  {lastPaid.get(id)}
                </Text>
              )}
            </RowCard>
          );
        }}
      />
    </Sheet>
  );
}
