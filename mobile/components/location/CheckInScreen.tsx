import { findNearestAccount } from '@sales-crm/core/location/queries';
import { CHECK_IN_RADIUS_M, isPoorAccuracy, metresBetween } from '@sales-crm/core/location/rules';
import type { Position } from '@sales-crm/core/location/schema';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { dotted, formatNumber } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { newId, saveAll } from '../../store/edits';
import { useQuery, useRecord } from '../../store/hooks';
import { showDone } from '../../store/toasts';
import { colors } from '../../theme/theme';
import { Button, IconButton } from '../common/Button';
import { Card, Detail } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { CheckRow } from '../common/fields/ChoiceFields';
import { RecordPicker } from '../common/fields/RecordField';
import { Page, useGoBack } from '../common/Page';
import { Text } from '../common/Text';
import { SettingsLink } from '../notifications/SettingsLink';
import { Warning } from '../notifications/Warning';
import { formatCoordinates, pointOf } from './coordinates';
import { usePosition } from './usePosition';

function PositionCard({ position }: { position: Position }) {
  const { accuracyM } = position;
  return (
    <>
      <Card>
        <Detail label={t('location.position')} value={formatCoordinates(position)} />
        <Text size="small" tone="quiet">
          {accuracyM === null
            ? t('location.accuracyUnknown')
            : t('location.accuracy', { metres: formatNumber(accuracyM) })}
        </Text>
      </Card>
      {isPoorAccuracy(accuracyM) && (
        <Warning title={t('location.poorAccuracy')} hint={t('location.poorAccuracyHint')} />
      )}
    </>
  );
}

/** The customer being visited: the one she picked, else the nearest. `metres` is null unless she is at its site. */
function useVisited(position: Position | undefined, pickedId: string | null) {
  const nearest = useQuery(findNearestAccount, position ? { lat: position.lat, lng: position.lng } : null);
  const account = useRecord('accounts', pickedId ?? nearest?.id);
  const site = account && pointOf(account);
  const distance = position && site ? metresBetween(position, site) : Infinity;
  return {
    account,
    metres: distance <= CHECK_IN_RADIUS_M ? formatNumber(Math.round(distance)) : null,
    isNoneNear: nearest === null,
  };
}

export function CheckInScreen() {
  const goBack = useGoBack();
  const { position, problem, locate } = usePosition();
  const [pickedId, setPickedId] = useState<string | null>(null);
  const [isPicking, setPicking] = useState(false);
  const [savesPosition, setSavesPosition] = useState(false);
  const [visitId] = useState(newId);
  const { account, metres, isNoneNear } = useVisited(position, pickedId);

  async function checkIn() {
    if (!position || !account) return;
    const { lat, lng, accuracyM } = position;
    const title = dotted(
      metres === null ? t('location.visitTitle') : t('location.visitTitleNear', { metres }),
      isPoorAccuracy(accuracyM) && t('location.poorAccuracy'),
    );
    const link = { relatedType: 'account', relatedId: account.id } as const;
    await saveAll([
      { table: 'activities', id: visitId, payload: { type: 'visit', title, ...link, lat, lng, accuracyM } },
      ...(savesPosition && metres === null
        ? [{ table: 'accounts', id: account.id, payload: { lat, lng } } as const]
        : []),
    ]);
    showDone(t('location.checkedIn', { name: account.name }));
    goBack();
  }

  return (
    <Page
      title={t('location.checkInTitle')}
      actions={
        (position || problem) && <IconButton label={t('location.locateAgain')} icon="refresh-cw" onPress={locate} />
      }
      footer={
        <Button label={t('location.checkIn')} icon="map-pin" disabled={!position || !account} onPress={checkIn} />
      }
    >
      {!position && !problem && (
        <View className="items-center gap-3 py-8">
          <ActivityIndicator aria-hidden color={colors.brand} />
          <Text tone="quiet">{t('location.locating')}</Text>
        </View>
      )}
      {problem && (
        <EmptyState icon="map-pin" title={t(`location.problems.${problem}`)} hint={t('location.needsPosition')}>
          {problem !== 'noFix' && <SettingsLink permission="location" />}
          <Button kind="outline" label={t('common.tryAgain')} onPress={locate} />
        </EmptyState>
      )}
      {position && <PositionCard position={position} />}
      {position && (account || isNoneNear) && (
        <Card>
          {account ? (
            <Detail label={t(pickedId ? 'location.customer' : 'location.nearest')} value={account.name} />
          ) : (
            <Text strong>{t('location.noneNear', { metres: formatNumber(CHECK_IN_RADIUS_M) })}</Text>
          )}
          {account && metres === null ? (
            <CheckRow
              label={t('location.savePosition')}
              hint={t('location.savePositionHint')}
              checked={savesPosition}
              onChange={setSavesPosition}
            />
          ) : (
            <Text size="small" tone="quiet">
              {metres === null ? t('location.noneNearHint') : t('location.away', { metres })}
            </Text>
          )}
          <Button
            kind="outline"
            label={t(account ? 'location.chooseAnother' : 'location.chooseCustomer')}
            onPress={() => setPicking(true)}
          />
        </Card>
      )}
      {isPicking && (
        <RecordPicker
          title={t('location.customer')}
          table="accounts"
          onPick={setPickedId}
          onClose={() => setPicking(false)}
        />
      )}
    </Page>
  );
}
