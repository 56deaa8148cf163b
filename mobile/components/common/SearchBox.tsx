import debounce from 'lodash.debounce';
import { useMemo } from 'react';
import { TextInput, View } from 'react-native';
import { t } from '../../i18n/i18n';
import { colors } from '../../theme/theme';
import { Icon } from './Icon';

const TYPING_PAUSE_MS = 120;

/** `onSearch` must keep its identity, as a state setter does. */
export function SearchBox({
  hint,
  autoFocus,
  onSearch,
}: {
  hint: string;
  autoFocus?: boolean;
  onSearch(text: string): void;
}) {
  const search = useMemo(() => debounce(onSearch, TYPING_PAUSE_MS, { leading: true }), [onSearch]);
  return (
    <View className="flex-row items-center rounded-full bg-tint pr-4 shadow">
      <TextInput
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={hint}
        placeholderTextColor={colors.brand}
        onChangeText={search}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        maxLength={200}
        className="min-h-12 min-w-0 flex-1 rounded-full pl-5 font-regular text-[14px] text-ink web:leading-5 web:text-ellipsis web:outline-none"
      />
      <Icon name="search" />
    </View>
  );
}
