import type { ContentType, ReportReason } from '@fitness/domain/reports';
import type { Generated } from 'kysely';

export interface ReportsTables {
  reports: {
    id: Generated<string>;
    reporterId: string;
    contentType: ContentType;
    contentId: string;
    authorId: string;
    reason: ReportReason;
    note: string;
    createdAt: Date;
    resolvedAt: Date | null;
  };
  suspensions: { userId: string; suspendedAt: Date };
  hiddenContent: {
    contentType: ContentType;
    contentId: string;
    /** Null once the author's account is deleted. */
    authorId: string | null;
    hiddenAt: Date;
  };
}
