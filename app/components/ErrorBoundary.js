import { Component } from 'react';
import { i18n } from '../locales/i18n';
import { removeSummary } from '../services/linkPage';
import { logger } from '../services/logger';
import { Failed } from './ui';

/** Keeps a fault in one screen from leaving the person with a blank app. */
export class ErrorBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error, { componentStack }) {
    logger.error('A screen crashed', error, componentStack);
    removeSummary();
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    const error = { message: i18n.t('errors.crash') };
    return <Failed error={error} onRetry={() => this.setState({ crashed: false })} />;
  }
}
