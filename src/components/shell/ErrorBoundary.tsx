import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { queryClient } from '../../services/api/queryClient';
import { dismissFeedback } from '../../stores/feedbackStore';
import { Screen } from '../layout/Screen';
import { Column } from '../ui/Stack';
import { StateCard } from '../ui/StateCard';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Replaces a crashed tree with a button that mounts it again. React has no hook for this. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  /** Cached data may have caused the crash, so the new tree fetches its own. */
  private restartTree(): void {
    queryClient.clear();
    dismissFeedback();
    this.setState({ hasFailed: false });
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <Column fill style={styles.content}>
          <StateCard
            tone="error"
            icon="alert-circle-outline"
            title={t('common.crashTitle')}
            message={t('common.crashMessage')}
            action={{
              label: t('common.crashAction'),
              onPress: () => this.restartTree(),
            }}
          />
        </Column>
      </Screen>
    );
  }
}

const styles = StyleSheet.create({ content: { justifyContent: 'center', padding: SPACING.lg } });
