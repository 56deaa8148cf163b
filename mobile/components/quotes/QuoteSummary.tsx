import { useNavigation } from '@react-navigation/native';
import type { Row } from '@sales-crm/core/database/tables';
import { standingOf, type Step } from '@sales-crm/core/quotes/lifeCycle';
import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { restore } from '../../store/edits';
import { useRecord, useViewer } from '../../store/hooks';
import { quoteDate, takeStep } from '../../store/quoteSteps';
import { ActionTray } from '../common/ActionTray';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { confirm } from '../common/Dialog';
import { Page } from '../common/Page';
import { MoreButton } from '../common/Sheet';
import { useContactActions } from '../contact/useContactActions';
import { ApprovalButtons } from './ApprovalButtons';
import { QuoteContents } from './QuoteContents';
import { QuoteHistory } from './QuoteHistory';
import { quoteName } from './quoteName';
import { ReasonSheet, type ExplainedStep } from './ReasonSheet';
import { StandingCard } from './StandingCard';
import { useQuoteMenu } from './useQuoteMenu';
import { WinDealSheet } from './WinDealSheet';

/** The steps that get a button at the foot, the likeliest first. The rest are in the menu. */
const PROMINENT: Step[] = ['accept', 'order', 'revise', 'recall'];
const ICONS = {
  recall: 'corner-up-left',
  decline: 'thumbs-down',
  revise: 'edit-3',
  cancel: 'slash',
  delete: 'trash-2',
} as const;

export function QuoteSummary({ quote, steps }: { quote: Row<'quotes'>; steps: Step[] }) {
  const navigation = useNavigation();
  const viewer = useViewer();
  const menu = useQuoteMenu();
  const account = useRecord('accounts', quote.accountId);
  const deal = useRecord('deals', quote.dealId);
  const contact = useContactActions({ table: 'quotes', id: quote.id });
  const [sheet, setSheet] = useState<ExplainedStep | 'win' | null>(null);
  const close = () => setSheet(null);
  const openDeal = deal && !deal.closedAt && !deal.deletedAt && viewer.team.has(deal.ownerId) ? deal : null;

  async function take(step: Step) {
    if (step === 'delete') return menu.remove(quote);
    if (step === 'reject' || step === 'decline' || step === 'cancel') return setSheet(step);
    const question = {
      title: t('quotes.reviseTitle', { name: quoteName(quote) }),
      body: t('quotes.reviseBody'),
      confirmLabel: t('quotes.steps.revise'),
    };
    if (step === 'revise' && !(await confirm(question))) return;
    const id = await takeStep(quote, step);
    if (id !== quote.id) navigation.navigate('Quote', { id });
    if (step === 'accept') setSheet('win');
  }

  const main = steps.includes('approve') ? 'approve' : PROMINENT.find((step) => steps.includes(step));
  const menuSteps = (Object.keys(ICONS) as (keyof typeof ICONS)[]).filter(
    (step) => steps.includes(step) && step !== main,
  );
  const stepButton = (step: Step, kind: 'main' | 'outline') => (
    <Button label={t(`quotes.steps.${step}`)} kind={kind} className="grow" onPress={() => take(step)} />
  );

  function footer() {
    if (quote.deletedAt) return <Button label={t('common.restore')} onPress={() => restore('quotes', [quote.id])} />;
    if (main === 'approve') return <ApprovalButtons quote={quote} />;
    return (
      main && (
        <View className="flex-row flex-wrap gap-3">
          {main === 'accept' && stepButton('decline', 'outline')}
          {stepButton(main, main === 'recall' ? 'outline' : 'main')}
        </View>
      )
    );
  }

  return (
    <Page
      title={quoteName(quote)}
      subtitle={quote.parties?.customer.name ?? account?.name}
      recordId={quote.id}
      footer={footer()}
      actions={
        <MoreButton
          title={quoteName(quote)}
          actions={[
            !quote.deletedAt && { label: t('quotes.duplicate'), icon: 'copy', onPress: () => menu.duplicate(quote) },
            ...menuSteps.map((step) => ({
              label: t(`quotes.steps.${step}`),
              icon: ICONS[step],
              destructive: step === 'cancel' || step === 'delete',
              onPress: () => take(step),
            })),
          ]}
        />
      }
    >
      <ActionTray
        actions={[{ label: t('quotes.pdf'), icon: 'file-text', onPress: () => menu.share(quote) }, ...contact.actions]}
      />
      <StandingCard
        quote={quote}
        standing={standingOf(quote, quoteDate(viewer.org))}
        onShare={() => menu.share(quote)}
      />
      <QuoteContents quote={quote} />
      {account && (
        <RowCard
          icon="briefcase"
          title={account.name}
          subtitle={t('quotes.customer')}
          onPress={() => navigation.navigate('Customer', { id: account.id })}
        />
      )}
      {deal && (
        <RowCard
          icon="trending-up"
          title={deal.title}
          subtitle={t('quotes.deal')}
          onPress={() => navigation.navigate('Deal', { id: deal.id })}
        />
      )}
      <QuoteHistory quote={quote} />
      {sheet === 'win' && openDeal && <WinDealSheet quote={quote} deal={openDeal} onClose={close} />}
      {sheet && sheet !== 'win' && <ReasonSheet quote={quote} step={sheet} onClose={close} />}
    </Page>
  );
}
