import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { Header, type HeaderProps } from './header';
import { PageColumn } from './page-column';
import { ScreenFrame } from './screen-frame';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** The header scrolls with the content, so large text and a keyboard leave room on a small phone. */
export function Screen({
  children,
  footer,
  isFullWidth,
  onRefresh,
  ...header
}: ScreenProps): ReactNode {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <ScreenFrame footer={footer}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      >
        <Header {...header} isFullWidth={isFullWidth} />
        <PageColumn isFullWidth={isFullWidth} style={styles.content}>
          {children}
        </PageColumn>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, paddingBottom: spacing.xl },
});
