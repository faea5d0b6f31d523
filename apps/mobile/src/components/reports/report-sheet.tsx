import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useForm } from 'react-hook-form';

import { type Report, reportContentEndpoint, reportSchema } from '@fitness/domain/reports';

import { useAccount } from '@/data/account/account-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { getErrorMessage } from '@/ui/error-message';
import { FieldError } from '@/ui/field-error';
import { Sheet } from '@/ui/sheet';
import { useConfirmClose } from '@/ui/use-confirm-leave';
import { ReportFields } from './report-fields';
import { useBlockUser } from './use-block-user';

type ReportTarget = Pick<Report, 'contentType' | 'contentId' | 'authorId'> & {
  authorName: string;
};

interface ReportSheetProps<Target> {
  target: Target;
  onClose: () => void;
  /** Called after `onClose` when the author was blocked. Their content is then unavailable. */
  onBlocked?: () => void;
}

/** Reports content or a user, and offers to block them. It is open while `target` is set. */
export function ReportSheet({ target, ...props }: ReportSheetProps<ReportTarget | null>) {
  return target === null ? null : <OpenReportSheet target={target} {...props} />;
}

function OpenReportSheet({ target, onClose, onBlocked }: ReportSheetProps<ReportTarget>) {
  const { authorName, ...content } = target;
  const { api } = useAccount();
  const { control, getValues, handleSubmit } = useForm<Report>({
    resolver: zodResolver(reportSchema),
    defaultValues: { ...content, note: '' },
  });
  const report = useMutation({
    mutationFn: (body: Report) => api.call(reportContentEndpoint, { body }),
  });
  const { confirmBlock, isBlocking } = useBlockUser(() => {
    onClose();
    onBlocked?.();
  });
  const submitReport = handleSubmit((body) => report.mutate(body));

  const confirmClose = useConfirmClose(onClose);
  const hasUnsentNote = () => !report.isSuccess && getValues('note').trim() !== '';

  const { error } = report;
  return (
    <Sheet
      title={`Report ${content.contentType === 'user' ? authorName : content.contentType}`}
      onClose={() => void confirmClose(hasUnsentNote())}
      footer={
        <>
          <FieldError message={error === null ? undefined : getErrorMessage(error)} />
          {report.isSuccess ? (
            <Button label="Done" variant="accent" onPress={onClose} />
          ) : (
            <Button
              label="Send report"
              variant="accent"
              isLoading={report.isPending}
              onPress={() => void submitReport()}
            />
          )}
          <Button
            label={`Block ${authorName}`}
            icon={Ban}
            variant="destructive"
            isCompact
            isLoading={isBlocking}
            onPress={() => void confirmBlock({ id: content.authorId, displayName: authorName })}
          />
        </>
      }
    >
      {report.isSuccess ? (
        <EmptyState
          icon={CircleCheck}
          title="Report sent"
          message="Thank you. They do not learn who reported them."
        />
      ) : (
        <ReportFields control={control} />
      )}
    </Sheet>
  );
}
