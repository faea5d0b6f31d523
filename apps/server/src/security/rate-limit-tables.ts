export interface RateLimitTables {
  rateLimitWindows: { keyHash: string; requestCount: number; expiresAt: Date };
}
