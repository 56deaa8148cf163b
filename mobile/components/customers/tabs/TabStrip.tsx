import type { CustomerSummary } from '@sales-crm/core/accounts/summary';
import { View } from 'react-native';
import { formatNumber } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { Icon } from '../../common/Icon';
import { Tap } from '../../common/Tap';
import { Text } from '../../common/Text';

const CUSTOMER_TABS = ['activities', 'info', 'contacts', 'deals', 'quotes', 'cases'] as const;
export type CustomerTab = (typeof CUSTOMER_TABS)[number];

interface Props {
  value: CustomerTab;
  counts: CustomerSummary['counts'] | undefined;
  onChange(tab: CustomerTab): void;
}

/** Chips with the count above the name, so that all six fit across a phone and none hides off its edge. */
export function TabStrip({ value, counts, onChange }: Props) {
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-2xl bg-tint">
      {CUSTOMER_TABS.map((tab) => {
        const label = t(`customers.tabs.${tab}`);
        const count = tab === 'info' ? undefined : counts?.[tab];
        const tone = tab === value ? 'white' : 'brand';
        return (
          <Tap
            key={tab}
            role="tab"
            aria-label={count === undefined ? label : t('customers.tabWithCount', { label, count })}
            aria-selected={tab === value}
            onPress={() => onChange(tab)}
            className={`min-h-12 min-w-11 grow items-center justify-end rounded-2xl px-px py-1.5 ${tab === value ? 'bg-brand' : ''}`}
          >
            <View className="min-h-5 justify-center">
              {tab === 'info' ? (
                <Icon name="info" size={15} color={tone} />
              ) : (
                <Text strong size="small" tone={tone}>
                  {count === undefined ? '' : formatNumber(count)}
                </Text>
              )}
            </View>
            <Text size="caption" tone={tone}>
              {label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}
