import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n/i18n';
import { FIXED_TEXT_SCALE } from '../../theme/textSize';
import { AddButton } from '../common/Button';
import { ActionSheet, type SheetAction } from '../common/Sheet';
import { TopRow } from '../common/TabPage';
import { Text } from '../common/Text';
import { useNow } from '../tasks/useNow';
import { Agenda } from './Agenda';
import { TodayHeader } from './TodayHeader';

function Greeting() {
  const hour = new Date(useNow()).getHours();
  return (
    <Text role="heading" aria-level={1} size="title" strong maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
      {t(hour < 12 ? 'today.morning' : hour < 18 ? 'today.afternoon' : 'today.evening')}
    </Text>
  );
}

function QuickAdd() {
  const { navigate } = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const actions: SheetAction[] = [
    { icon: 'check-square', label: t('common.activityTypes.task'), onPress: () => navigate('TaskForm') },
    {
      icon: 'users',
      label: t('common.activityTypes.meeting'),
      onPress: () => navigate('TaskForm', { type: 'meeting' }),
    },
    { icon: 'user-plus', label: t('today.lead'), onPress: () => navigate('LeadForm') },
  ];
  return (
    <>
      <AddButton label={t('today.add')} onPress={() => setOpen(true)} />
      {isOpen && <ActionSheet title={t('today.add')} actions={actions} onClose={() => setOpen(false)} />}
    </>
  );
}

export function TodayScreen() {
  return (
    <View role="main" className="flex-1 bg-white" style={{ paddingTop: useSafeAreaInsets().top + 12 }}>
      <View className="w-full max-w-column flex-1 self-center">
        <View className="px-4 pb-1">
          <TopRow>
            <Greeting />
          </TopRow>
        </View>
        <Agenda header={<TodayHeader />} />
        <QuickAdd />
      </View>
    </View>
  );
}
