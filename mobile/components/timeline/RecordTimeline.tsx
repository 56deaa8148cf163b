import { useNavigation } from '@react-navigation/native';
import { listTimeline, timelineKinds, type TimelineKind } from '@sales-crm/core/history/timeline';
import type { TimelineSubject } from '@sales-crm/core/history/timelineSources';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { usePagedQuery } from '../../store/hooks';
import { Button, IconButton } from '../common/Button';
import { MenuChip } from '../common/Chips';
import { EmptyState, NoMatches } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { SearchBox } from '../common/SearchBox';
import { TimelineRow } from './TimelineRow';

interface Props extends TimelineSubject {
  /** The top of the record's page, which scrolls away with the timeline. It sets its own padding. */
  header?: ReactNode;
  /** Leaves out the "Log activity" button. */
  readOnly?: boolean;
}

export function RecordTimeline({ header, readOnly, ...subject }: Props) {
  const navigation = useNavigation();
  const [kind, setKind] = useState<TimelineKind | null>(null);
  const [isSearching, setSearching] = useState(false);
  const [typed, setTyped] = useState('');
  const search = isSearching ? typed : '';
  const list = usePagedQuery(listTimeline, { ...subject, kind, search });
  const kinds = [
    { value: null, label: t('timeline.filter') },
    ...timelineKinds[subject.relatedType].map((value) => ({ value, label: t(`timeline.kinds.${value}`) })),
  ];
  const controls = (
    <View className="gap-2 px-4 pb-3 pt-2">
      <View className="flex-row flex-wrap items-center gap-x-1">
        <MenuChip label={t('timeline.filter')} options={kinds} value={kind} onChange={setKind} />
        <IconButton
          label={t(isSearching ? 'timeline.closeSearch' : 'timeline.searchButton')}
          icon={isSearching ? 'x' : 'search'}
          kind="bare"
          onPress={() => (setSearching(!isSearching), setTyped(''))}
        />
        {!readOnly && (
          <Button
            label={t('timeline.log')}
            icon="plus"
            kind="link"
            className="ml-auto"
            onPress={() => navigation.navigate('LogActivity', subject)}
          />
        )}
      </View>
      {isSearching && <SearchBox hint={t('timeline.searchHint')} autoFocus onSearch={setTyped} />}
    </View>
  );
  return (
    <PagedList
      joined
      list={list}
      header={
        <>
          {header}
          {controls}
        </>
      }
      empty={
        kind || search ? (
          <NoMatches />
        ) : (
          <EmptyState icon="message-circle" title={t('timeline.empty')} hint={t('timeline.emptyHint')} />
        )
      }
      renderRow={(item, index) => <TimelineRow item={item} {...subject} isLast={index + 1 === list.rows?.length} />}
    />
  );
}
