import type { Row } from '@sales-crm/core/database/tables';
import { linesOverLimit } from '@sales-crm/core/quotes/approval';
import type { QuoteLine } from '@sales-crm/core/quotes/schema';
import { useState } from 'react';
import { View } from 'react-native';
import { dotted, formatDate, formatMoney, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useViewer } from '../../store/hooks';
import { isTextLarge } from '../../theme/textSize';
import { Button } from '../common/Button';
import { Card, Detail } from '../common/Card';
import { Heading, Text } from '../common/Text';
import { skuText } from '../products/skuText';
import { ApprovalFlag } from './ApprovalFlag';
import { TotalsPanel } from './TotalsPanel';

const FIRST_LINES = 20;

function Line({ line, isFlagged }: { line: QuoteLine; isFlagged: boolean }) {
  const { currency } = useViewer().org;
  return (
    <View className="gap-0.5 border-b border-line pb-2">
      <View className={isTextLarge() ? '' : 'flex-row justify-between gap-3'}>
        <Text strong className="shrink">
          {line.name}
        </Text>
        <Text strong>{formatMoney(line.lineTotal, currency)}</Text>
      </View>
      {line.description ? <Text size="small">{line.description}</Text> : null}
      <Text size="small" tone="quiet">
        {dotted(
          skuText(line.sku),
          t('quotes.lineFigures', { qty: formatNumber(line.qty), price: formatMoney(line.unitPrice, currency) }),
          line.discountPct !== '0' && t('quotes.percentOff', { pct: formatNumber(line.discountPct) }),
          line.listPrice !== line.unitPrice && t('quotes.listPrice', { price: formatMoney(line.listPrice, currency) }),
        )}
      </Text>
      {isFlagged && <ApprovalFlag line={line} />}
    </View>
  );
}

/** A quote's lines, totals and details, to read. A line that waits for approval is never folded away. */
export function QuoteContents({ quote }: { quote: Row<'quotes'> }) {
  const { org, users } = useViewer();
  const [showsAll, setShowsAll] = useState(false);
  const flagged = new Set(
    quote.status === 'pending_approval' ? linesOverLimit(quote.lines, org.discountApprovalPct) : [],
  );
  const shown = quote.lines.filter((line, index) => showsAll || index < FIRST_LINES || flagged.has(line));
  return (
    <>
      <Heading>{t('quotes.lines', { count: quote.lines.length })}</Heading>
      <Card>
        {shown.map((line) => (
          <Line key={line.id} line={line} isFlagged={flagged.has(line)} />
        ))}
        {shown.length < quote.lines.length && (
          <Button
            label={t('quotes.showAllLines', { count: quote.lines.length })}
            kind="link"
            onPress={() => setShowsAll(true)}
          />
        )}
        <TotalsPanel totals={quote} taxRatePct={quote.taxRatePct} />
      </Card>
      <Heading>{t('quotes.details')}</Heading>
      <Card>
        <Detail label={t('quotes.addressee')} value={quote.parties?.customer.addressee} />
        <Detail label={t('quotes.validUntil')} value={quote.validUntil && formatDate(quote.validUntil)} />
        <Detail label={t('quotes.customerReference')} value={quote.customerReference} />
        <Detail label={t('common.owner')} value={users.get(quote.ownerId)?.name} />
        <Detail label={t('quotes.notes')} value={quote.notes} />
        <Detail label={t('quotes.terms')} value={quote.terms} />
      </Card>
    </>
  );
}
