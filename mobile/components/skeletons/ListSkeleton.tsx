import { useEffect, useState } from 'react';
import ContentLoader, { Rect } from 'react-content-loader/native';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { colors } from '../../theme/theme';

const ROW_HEIGHT = 78;
const ROWS = [0, 1, 2, 3];
/** Most answers come sooner than this, and drawing a skeleton for them would only flash and delay them. */
const DELAY_MS = 150;

/** The shape of a list of cards, while its first page loads. */
export function ListSkeleton() {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="w-full max-w-column self-center px-4 py-1">
      {isDue && (
        <ContentLoader
          width="100%"
          height={ROW_HEIGHT * ROWS.length}
          animate={false}
          backgroundColor={colors.field}
          foregroundColor={colors.tint}
        >
          {ROWS.map((row) => (
            <Rect key={row} y={row * ROW_HEIGHT} width="100%" height={ROW_HEIGHT - 10} rx={16} />
          ))}
        </ContentLoader>
      )}
    </View>
  );
}
