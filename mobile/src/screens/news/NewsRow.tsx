import type { NewsItem } from '@hongpan/core/news/newsSchemas';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { DEVICE_TIME_ZONE, formatTimestamp } from '../../format/times';
import { useStackNavigation } from '../../navigation/routes';
import { useServerClock } from '../../quotes/useMarketStatus';
import { SPACING } from '../../theme/layout';

export const NewsRow = memo(function NewsRow({ item }: { item: NewsItem }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const clock = useServerClock();
  const time = formatTimestamp(Date.parse(item.published_at), clock.getTime(), DEVICE_TIME_ZONE);

  return (
    <Touchable
      testID="news-row"
      onPress={() => navigation.navigate('Article', { id: item.id })}
      style={styles.row}
    >
      <AppText variant="subheading" numberOfLines={2} style={styles.title}>
        {item.title}
      </AppText>
      <View style={styles.footer}>
        {item.video && (
          <>
            <Icon icon={CirclePlay} color="selection" size={14} />
            <AppText variant="caption" color="selection" style={styles.videoLabel}>
              {t('news.video')}
            </AppText>
          </>
        )}
        <AppText variant="caption" color="textHint" style={styles.source}>
          {`${item.source} · ${time}`}
        </AppText>
        {item.symbols.map((symbol) => (
          <Tag key={symbol} label={symbol} />
        ))}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  title: { lineHeight: 23 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  videoLabel: { marginRight: SPACING.xs },
  source: { flexGrow: 1, flexShrink: 1 },
});
