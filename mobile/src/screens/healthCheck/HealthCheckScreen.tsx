import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHealthCheck } from '../../api/useHealthCheck';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DividedRows } from '../../components/DividedRows';
import { QueryContent } from '../../components/QueryContent';
import { CompanyReport } from '../../components/research/CompanyReport';
import { DataDatesNote } from '../../components/research/DataDatesNote';
import { SkeletonBlock } from '../../components/Skeleton';
import { formatNumber } from '../../format/numbers';
import type { ScreenProps } from '../../navigation/routes';
import { DimensionRow } from './DimensionRow';
import { RadarChart } from './RadarChart';

export function HealthCheckScreen({ route }: ScreenProps<'HealthCheck'>) {
  return (
    <CompanyReport symbol={route.params.symbol} feature="healthCheck">
      {(instrument) => <HealthReport instrument={instrument} />}
    </CompanyReport>
  );
}

function HealthReport({ instrument }: { instrument: Instrument }) {
  const { t } = useTranslation();
  const healthCheckQuery = useHealthCheck(instrument.symbol);
  return (
    <QueryContent query={healthCheckQuery} skeleton={<SkeletonBlock height={360} />}>
      {({ score, is_financial, dimensions, as_of }) => (
        <>
          <Card>
            <View accessible style={styles.overall}>
              <AppText variant="subheading">{t('healthCheck.overall')}</AppText>
              {score === null ? (
                <AppText color="textHint">{t('research.notEnoughData')}</AppText>
              ) : (
                <AppText variant="figureDisplay">{formatNumber(score)}</AppText>
              )}
            </View>
            <RadarChart dimensions={dimensions} />
            {is_financial && (
              <AppText variant="caption" color="textSecondary">
                {t('healthCheck.financial')}
              </AppText>
            )}
          </Card>
          <Card isPadded={false}>
            <DividedRows
              items={dimensions}
              getKey={(dimension) => dimension.key}
              renderRow={(dimension) => (
                <DimensionRow instrument={instrument} dimension={dimension} />
              )}
            />
          </Card>
          <DataDatesNote dates={as_of} />
          <AppText variant="caption" color="textHint">
            {t('healthCheck.method')}
          </AppText>
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  overall: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
