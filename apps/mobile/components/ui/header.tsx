import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { PageColumn } from './page-column';
import { Text } from './text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back button. */
  onBack?: () => void;
  /** IconButtons with isOnDark. */
  actions?: ReactNode;
  /** Widens the screen's column from `readableWidth` to `desktopWidth`. */
  isFullWidth?: boolean;
  figures?: { label: string; value: string }[];
}

export function Header({
  title,
  subtitle,
  onBack,
  actions,
  isFullWidth,
  figures,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <LinearGradient colors={colors.headerLine} start={[0, 0]} end={[1, 0]} style={styles.line} />
      <PageColumn isFullWidth={isFullWidth} style={styles.content}>
        <Row wrap gap="md" style={!onBack && styles.actionsFirst}>
          {onBack && (
            <IconButton icon="arrow-back" label={t('common.goBack')} onPress={onBack} isOnDark />
          )}
          <Column gap="none" style={styles.titles}>
            <Text variant="title" color="onDark" role="heading">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="small" color="onDarkMuted">
                {subtitle}
              </Text>
            )}
          </Column>
          {actions && <Row>{actions}</Row>}
        </Row>
        {figures && (
          <Row wrap align="stretch">
            {figures.map(({ label, value }) => (
              <View key={label} style={styles.figure} accessible>
                <Text variant="section" color="onDark">
                  {value}
                </Text>
                <Text variant="caption" color="onDarkMuted">
                  {label}
                </Text>
              </View>
            ))}
          </Row>
        )}
      </PageColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    backgroundColor: colors.navy,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
  },
  line: { height: 3 },
  // A browser does not cap the title's size. There, a word too wide to fit beside a button wraps below it.
  titles: { flexGrow: 1, flexBasis: 0, minWidth: 'auto', maxWidth: '100%' },
  actionsFirst: { flexWrap: 'wrap-reverse', justifyContent: 'flex-end' },
  content: {
    paddingTop: spacing.md,
    paddingBottom: spacing.gutter,
  },
  figure: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.onDarkSurface,
  },
});
