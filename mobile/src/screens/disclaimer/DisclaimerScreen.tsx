import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ScreenScrollView } from '../../components/ScreenScrollView';

const TOPICS = ['sources', 'accuracy', 'decisions'] as const;

export function DisclaimerScreen() {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      {TOPICS.map((topic) => (
        <Card key={topic}>
          <AppText role="heading" variant="subheading">
            {t(`disclaimer.${topic}.title`)}
          </AppText>
          <AppText color="textSecondary">{t(`disclaimer.${topic}.body`)}</AppText>
        </Card>
      ))}
    </ScreenScrollView>
  );
}
