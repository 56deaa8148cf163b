import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { Row } from '@sales-crm/core/database/tables';
import { listPricesOf } from '@sales-crm/core/products/queries';
import { draftPreviewer } from '@sales-crm/core/quotes/typedLines';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { Platform, View } from 'react-native';
import { t } from '../../../i18n/i18n';
import { useQuery, useViewer } from '../../../store/hooks';
import { useDraft } from '../../../store/quoteDraft';
import { quoteDate, takeStep } from '../../../store/quoteSteps';
import { showProblem } from '../../../store/toasts';
import { Button } from '../../common/Button';
import { confirm } from '../../common/Dialog';
import { EmptyState } from '../../common/EmptyState';
import { Page } from '../../common/Page';
import { MoreButton, Sheet } from '../../common/Sheet';
import { useIsKeyboardOpen } from '../../common/useIsKeyboardOpen';
import { QuoteHistory } from '../QuoteHistory';
import { quoteName } from '../quoteName';
import { TotalsPanel } from '../TotalsPanel';
import { useQuoteMenu } from '../useQuoteMenu';
import { DiscountSheet } from './DiscountSheet';
import { DraftHeader } from './DraftHeader';
import { useLastPaid } from './lastPaid';
import { LineCard } from './LineCard';
import { LineMenu } from './LineMenu';
import { ProductPicker } from './ProductPicker';

// The iOS number pad has no key to close it. A browser would drop the focus on any scroll.
const keyboardDismissMode = Platform.OS === 'web' ? 'none' : 'on-drag';
// Left on, the list would follow a line that is moved.
const staysPut = { disabled: true };

function useLeaveGuard(problem: string | undefined) {
  const navigation = useNavigation();
  usePreventRemove(problem !== undefined, async ({ data }) => {
    const question = {
      title: t('quotes.leaveTitle'),
      body: problem,
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
    };
    if (await confirm(question)) navigation.dispatch(data.action);
  });
}

export function QuoteEditor({ stored }: { stored: Row<'quotes'> }) {
  const { org } = useViewer();
  const menu = useQuoteMenu();
  const { draft, quote, typed } = useDraft(stored);
  const [sheet, setSheet] = useState<'products' | 'discount' | 'history' | null>(null);
  const [menuLineId, setMenuLineId] = useState<string | null>(null);
  const [describedId, setDescribedId] = useState<string | null>(null);
  const isTyping = useIsKeyboardOpen();
  const productIds = quote.lines.map(({ productId }) => productId);
  const listPrices = useQuery(listPricesOf, { ids: productIds });
  const lastPaid = useLastPaid(quote.accountId);

  const preview = useMemo(() => draftPreviewer(org), [org]);
  const { rows, totals } = preview(quote, typed, listPrices);
  const lineIds = rows.map(({ id }) => id);
  const menuLine = rows.find(({ id }) => id === menuLineId)?.line;
  const needsApproval = rows.some((row) => row.needsApproval);
  const [problem] = rows.flatMap(({ line, problems }) =>
    Object.values(problems).map((reason) => t('quotes.fixLine', { name: line.name, problem: reason })),
  );
  useLeaveGuard(problem);

  const close = () => setSheet(null);
  async function send() {
    if (problem) return showProblem(problem);
    if (quote.validUntil && quote.validUntil < quoteDate(org)) return showProblem(t('quotes.datePassed'));
    await takeStep(await draft.save(), 'send');
  }

  return (
    <Page
      title={quoteName(quote)}
      recordId={quote.id}
      scrolls={false}
      actions={
        <MoreButton
          title={quoteName(quote)}
          actions={[
            { label: t('quotes.addProduct'), icon: 'plus', onPress: () => setSheet('products') },
            rows.length > 0 && { label: t('quotes.discountAll'), icon: 'percent', onPress: () => setSheet('discount') },
            { label: t('quotes.previewPdf'), icon: 'file-text', onPress: () => draft.save().then(menu.share) },
            { label: t('quotes.duplicate'), icon: 'copy', onPress: () => draft.save().then(menu.duplicate) },
            { label: t('quotes.history'), icon: 'clock', onPress: () => setSheet('history') },
            {
              label: t('quotes.steps.delete'),
              icon: 'trash-2',
              destructive: true,
              onPress: () => draft.save().then(menu.remove),
            },
          ]}
        />
      }
      footer={
        <>
          <TotalsPanel totals={totals} taxRatePct={quote.taxRatePct} brief={isTyping} />
          {!isTyping && (
            <Button
              label={t(`quotes.send.${needsApproval ? 'approval' : quote.kind}`)}
              disabled={rows.length === 0}
              onPress={send}
            />
          )}
        </>
      }
    >
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="px-4 pb-2.5">
            <LineCard
              key={item.id}
              row={item}
              draft={draft}
              lastPaid={lastPaid.get(item.line.productId)}
              isDescribing={item.id === describedId}
              onDescribe={setDescribedId}
              onMenu={setMenuLineId}
            />
          </View>
        )}
        ListHeaderComponent={<DraftHeader quote={quote} draft={draft} />}
        ListEmptyComponent={
          <EmptyState icon="shopping-cart" title={t('quotes.noLines')} hint={t('quotes.noLinesHint')} />
        }
        ListFooterComponent={
          <View className="flex-row flex-wrap justify-center gap-2 px-4 pb-6">
            <Button label={t('quotes.addProduct')} kind="outline" icon="plus" onPress={() => setSheet('products')} />
            {rows.length > 1 && (
              <Button label={t('quotes.discountAll')} kind="link" icon="percent" onPress={() => setSheet('discount')} />
            )}
          </View>
        }
        maintainVisibleContentPosition={staysPut}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={keyboardDismissMode}
      />
      {sheet === 'products' && (
        <ProductPicker
          accountId={quote.accountId}
          present={productIds}
          onAdd={(added) => draft.save({ lines: added })}
          onClose={close}
        />
      )}
      {sheet === 'discount' && <DiscountSheet draft={draft} lineIds={lineIds} onClose={close} />}
      {sheet === 'history' && (
        <Sheet title={quoteName(quote)} onClose={close}>
          <QuoteHistory quote={quote} />
        </Sheet>
      )}
      {menuLine && (
        <LineMenu
          draft={draft}
          line={menuLine}
          order={lineIds}
          onDescribe={() => setDescribedId(menuLine.id)}
          onClose={() => setMenuLineId(null)}
        />
      )}
    </Page>
  );
}
