import { createTerms, MAX_LOAN_USD, MIN_LOAN_USD, TERM_MONTHS } from '@ponleu/rules';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { BrandMark } from '@/components/brand/brand-mark';
import { CostBreakdown } from '@/components/calculator/cost-breakdown';
import { LanguageToggle } from '@/components/settings/language-choice';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { PageColumn } from '@/components/ui/page-column';
import { ScreenFrame } from '@/components/ui/screen-frame';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { useSession } from '@/store/session';
import { ProductSummary } from './product-summary';

const EXAMPLE = { amountUsd: 100, termMonths: 3 } as const;
const [SHORT_TERM_MONTHS, LONG_TERM_MONTHS] = TERM_MONTHS;

function WelcomeHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <LinearGradient colors={[colors.navy, colors.deepNavy]} style={styles.header}>
      <PageColumn style={styles.headerContent}>
        <Row wrap justify="space-between">
          <BrandMark />
          <LanguageToggle />
        </Row>
        <Column gap="sm">
          <Text variant="title" color="onDark" role="heading">
            {t('auth.welcome.title')}
          </Text>
          <Text variant="strong" color="goldOnDark">
            {t('auth.welcome.range', {
              minUsd: MIN_LOAN_USD,
              maxUsd: MAX_LOAN_USD,
              shortTerm: SHORT_TERM_MONTHS,
              longTerm: LONG_TERM_MONTHS,
            })}
          </Text>
        </Column>
      </PageColumn>
    </LinearGradient>
  );
}

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const endReason = useSession((state) => state.endReason);
  return (
    <ScreenFrame
      footer={<Button label={t('auth.signIn')} onPress={() => router.navigate('/sign-in')} />}
    >
      <ScrollView tabIndex={0}>
        <WelcomeHeader />
        <PageColumn style={styles.content}>
          {endReason === 'expired' && <Banner message={t('auth.welcome.sessionExpired')} />}
          {endReason === 'deleted' && (
            <Banner tone="success" message={t('auth.welcome.accountDeleted')} />
          )}
          <ProductSummary />
          <Button
            variant="secondary"
            icon="calculate"
            label={t('auth.welcome.estimate')}
            onPress={() => router.navigate('/estimate')}
          />
          <Card title={t('auth.welcome.example', EXAMPLE)}>
            <CostBreakdown terms={createTerms(EXAMPLE.amountUsd, EXAMPLE.termMonths)} />
          </Card>
          <Text variant="small" color="muted">
            {t('auth.welcome.noGuarantee')}
          </Text>
        </PageColumn>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.navy,
  },
  headerContent: { gap: spacing.xl, paddingTop: spacing.md, paddingBottom: spacing.xl },
  content: { paddingTop: spacing.md, paddingBottom: spacing.xl },
});
