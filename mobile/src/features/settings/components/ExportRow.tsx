// Hands the member all that the server holds about them, as a file.
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ListRow, showFailure } from '../../../components/ui';
import { useSession } from '../../../core/session';
import { fetchExport } from '../../../services/account';

export function ExportRow() {
  const { t } = useTranslation();
  const { api, adapters } = useSession();
  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      adapters.jsonFiles.share('hereabouts-data.json', await fetchExport(api)),
    onError: showFailure,
  });

  return (
    <ListRow
      icon={Download}
      label={t('settings.export.action')}
      detail={isPending ? t('settings.export.busy') : t('settings.export.detail')}
      disabled={isPending}
      onPress={() => mutate()}
    />
  );
}
