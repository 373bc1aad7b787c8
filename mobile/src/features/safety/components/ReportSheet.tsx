// Asks what is wrong with a message, and sends the report.
import { Refusal, REPORT_REASONS, type ReportReason } from '@hereabouts/common';
import { useMutation } from '@tanstack/react-query';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListGroup,
  ListRow,
  Sheet,
  SheetHeading,
  showFailure,
  showToast,
} from '../../../components/ui';
import { useSession } from '../../../core/session';
import { sendReport } from '../../../services/safety';

const ICONS = { spam: Megaphone, abuse: ShieldAlert, other: CircleEllipsis };

/** Open for as long as it is given a message. */
export function ReportSheet({
  messageId,
  onClose,
}: {
  messageId: string | null;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  if (messageId === null) return null;

  return (
    <Sheet open onClose={onClose} label={t('safety.report.title')}>
      <SheetHeading title={t('safety.report.title')} body={t('safety.report.body')} />
      <ReportForm messageId={messageId} onDone={onClose} />
    </Sheet>
  );
}

function ReportForm({ messageId, onDone }: { messageId: string; onDone: () => void }) {
  const { t } = useTranslation();
  const { api } = useSession();
  const [chosen, setChosen] = useState<ReportReason>();

  const { mutate, isPending } = useMutation({
    mutationFn: (reason: ReportReason) => sendReport(api, messageId, reason),
    onSuccess: () => {
      showToast({ text: t('safety.report.done') });
      onDone();
    },
    onError: (error) => {
      showFailure(error);
      if (error instanceof Refusal && error.code === 'already_reported') onDone();
    },
  });

  return (
    <>
      <ListGroup role="radiogroup">
        {REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            icon={ICONS[reason]}
            label={t(`safety.reasons.${reason}.name`)}
            detail={t(`safety.reasons.${reason}.detail`)}
            selected={reason === chosen}
            onPress={() => setChosen(reason)}
          />
        ))}
      </ListGroup>
      <Button
        label={t('safety.report.send')}
        disabled={!chosen}
        busy={isPending}
        onPress={chosen && (() => mutate(chosen))}
      />
    </>
  );
}
