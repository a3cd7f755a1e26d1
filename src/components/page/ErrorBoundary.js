import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { recover } from '#src/utils/device/runtime/appShell';
import { recordError } from '#src/utils/performanceLog';
import { Screen } from './Screen';

/** @param {{ onRetry: () => void }} props */
export function FailedPage({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon={CircleAlert} title={t('states.crashTitle')} message={t('states.crashMessage')}>
        <Button variant="secondary" label={t('common.retry')} onPress={() => recover(onRetry)} />
      </EmptyState>
    </Screen>
  );
}

/** @type {typeof Component<{ children: import('react').ReactNode }, { hasFailed: boolean }>} */
const Boundary = Component;

/** Keeps one page's failure from blanking the whole app. */
export class ErrorBoundary extends Boundary {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(/** @type {Error} */ error) {
    recordError(error);
  }

  render() {
    return this.state.hasFailed ? (
      <FailedPage onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
