import ContentLoader, { Rect } from 'react-content-loader/native';
import { View } from 'react-native';
import { t } from '../../i18n/i18n';
import { colors } from '../../theme/theme';

const ROW_HEIGHT = 78;
const ROWS = [0, 1, 2, 3];

/** The shape of a list of cards, while its first page loads. */
export function ListSkeleton() {
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="px-4 py-1">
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
    </View>
  );
}
