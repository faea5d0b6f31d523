import { useEffect, useState } from 'react';

const NOTICE_DURATION_MS = 2500;

/** State that returns to null after a timeout. A new object restarts the timeout. */
export function useExpiringNotice<Notice extends object>() {
  const [notice, setNotice] = useState<Notice | null>(null);
  useEffect(() => {
    if (notice === null) return;
    const timer = setTimeout(() => setNotice(null), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);
  return [notice, setNotice] as const;
}
