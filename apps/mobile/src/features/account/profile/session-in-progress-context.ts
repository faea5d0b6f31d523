import { createContext } from 'react';

/**
 * Returns what the user has started and not yet saved, such as "run", or null. The training area
 * provides it, because this area cannot import that one.
 */
export const SessionInProgressContext = createContext<(() => string | null) | null>(null);
