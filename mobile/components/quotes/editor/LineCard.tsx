import { minorDigits } from '@sales-crm/core/money/currencies';
import { padDecimal, stepQuantity, type LineField, type PreviewRow } from '@sales-crm/core/quotes/typedLines';
import { memo, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { decimalToTyped, dotted, formatMoney, typedToDecimal } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { useViewer } from '../../../store/hooks';
import type { Draft } from '../../../store/quoteDraft';
import { isTextLarge } from '../../../theme/textSize';
import { IconButton } from '../../common/Button';
import { FieldFrame, pillClass } from '../../common/fields/FieldFrame';
import { TextBox, useTypedText } from '../../common/fields/TextField';
import { Text } from '../../common/Text';
import { skuText } from '../../products/skuText';
import { ApprovalFlag } from '../ApprovalFlag';

interface FigureProps {
  row: PreviewRow;
  draft: Draft;
  field: Exclude<LineField, 'description'>;
  places?: number;
  className: string;
  /** The buttons of a stepper. */
  before?: ReactNode;
  after?: ReactNode;
}

function Figure({ row, draft, field, places = 0, className, before, after }: FigureProps) {
  const label = t(`quotes.${field}`);
  const toText = (value: string) => decimalToTyped(padDecimal(field === 'discountPct' ? value || '0' : value, places));
  const text = useTypedText(row.shown[field], toText, typedToDecimal, (value) =>
    draft.type(row.id, { [field]: value }),
  );
  return (
    <View className={`grow ${isTextLarge() ? 'basis-full' : className}`}>
      <FieldFrame label={label}>
        <View className={`flex-row items-center ${pillClass(row.problems[field])}`}>
          {before}
          <TextInput
            aria-label={label}
            aria-invalid={field in row.problems}
            inputMode="decimal"
            selectTextOnFocus
            maxLength={24}
            onBlur={draft.saveSoon.flush}
            className={`min-h-11 w-0 grow font-regular text-[16px] text-ink web:leading-6 web:outline-brand ${before ? 'rounded-lg px-0 text-center' : 'rounded-3xl px-3'}`}
            {...text}
          />
          {after}
        </View>
      </FieldFrame>
    </View>
  );
}

interface Props {
  row: PreviewRow;
  draft: Draft;
  lastPaid?: string;
  /** Shows the description's box while it is still empty. */
  isDescribing: boolean;
  onDescribe(lineId: string): void;
  onMenu(lineId: string): void;
}

export const LineCard = memo(function LineCard({ row, draft, lastPaid, isDescribing, onDescribe, onMenu }: Props) {
  const { currency } = useViewer().org;
  const { id, line, shown, problems } = row;
  const places = minorDigits(currency);
  const stacks = isTextLarge();
  const net = <Text strong>{formatMoney(row.net, currency)}</Text>;
  const stepper = (step: 1 | -1) => (
    <IconButton
      label={t(step > 0 ? 'quotes.oneMore' : 'quotes.fewer')}
      icon={step > 0 ? 'plus' : 'minus'}
      kind="bare"
      onPress={() => draft.type(id, { qty: stepQuantity(line.qty, step) })}
    />
  );
  // The box keeps its own text, since a save trims the space that was just typed.
  const description = useTypedText(
    shown.description,
    (text) => text.trim(),
    String,
    (text) => draft.type(id, { description: text }),
  );
  return (
    <View role="group" aria-label={line.name} className="gap-2 rounded-2xl border border-line bg-white p-3">
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Text strong>{line.name}</Text>
          <Text size="small" tone="quiet">
            {dotted(
              skuText(line.sku),
              line.listPrice !== line.unitPrice &&
                t('quotes.listPrice', { price: formatMoney(line.listPrice, currency) }),
            )}
          </Text>
          {stacks && net}
        </View>
        {!stacks && net}
        <View className="-mx-2 -mt-2.5">
          <IconButton
            label={t('quotes.lineActions', { name: line.name })}
            icon="more-vertical"
            kind="bare"
            onPress={() => onMenu(id)}
          />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Figure
          row={row}
          draft={draft}
          field="qty"
          className={shown.qty.length > 4 ? 'basis-full' : 'basis-32'}
          before={stepper(-1)}
          after={stepper(1)}
        />
        <Figure
          row={row}
          draft={draft}
          field="unitPrice"
          className={padDecimal(shown.unitPrice, places).length > 8 ? 'basis-36' : 'basis-24'}
          places={places}
        />
        <Figure row={row} draft={draft} field="discountPct" className="basis-20" />
      </View>
      {(isDescribing || shown.description !== '') && (
        <TextBox
          label={t('quotes.description')}
          multiline
          autoFocus={shown.description === ''}
          onFocus={() => onDescribe(id)}
          onBlur={draft.saveSoon.flush}
          {...description}
        />
      )}
      {Object.values(problems).map((problem) => (
        <Text key={problem} role="alert" size="small" tone="red">
          {problem}
        </Text>
      ))}
      {lastPaid ? (
        <Text size="small" tone="brand">
          {lastPaid}
        </Text>
      ) : null}
      <ApprovalFlag line={line} />
    </View>
  );
});
