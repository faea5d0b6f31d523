import { Component, type ReactNode } from 'react';

interface CameraErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** A native module can throw while it loads, which must not end the session. */
export class CameraErrorBoundary extends Component<CameraErrorBoundaryProps> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    return this.state.hasError ? null : this.props.children;
  }
}
