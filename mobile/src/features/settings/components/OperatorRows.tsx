// The operator's terms, privacy policy and address.
import { useQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListRow, showFailure, showToast, Skeleton } from '../../../components/ui';
import { useSession } from '../../../core/session';
import { aboutQuery } from '../../../services/about';
import { openServerPage, type ServerPage } from '../../../services/serverPages';

export function OperatorRows() {
  const { t, i18n } = useTranslation();
  const { serverUrl } = useSession().adapters;
  const open = (page: ServerPage) =>
    void openServerPage(serverUrl, page, i18n.language).catch(showFailure);

  return (
    <>
      <ListRow
        chevron
        icon={FileText}
        label={t('settings.about.terms')}
        onPress={() => open('terms')}
      />
      <ListRow
        chevron
        icon={Lock}
        label={t('settings.about.privacy')}
        onPress={() => open('privacy')}
      />
      <MailRow />
    </>
  );
}

function MailRow() {
  const { t } = useTranslation();
  const { data: about, isError, refetch } = useQuery(aboutQuery(useSession().api));
  const row = { icon: Mail, label: t('settings.about.contact') };

  function writeTo(address: string) {
    Linking.openURL(`mailto:${address}`).catch(() =>
      showToast({ text: t('settings.about.noMailApp', { address }) }),
    );
  }

  if (about)
    return (
      <ListRow
        {...row}
        chevron
        detail={about.contactEmail}
        onPress={() => writeTo(about.contactEmail)}
      />
    );
  if (isError)
    return (
      <ListRow {...row} detail={t('settings.about.contactFailed')} onPress={() => void refetch()} />
    );
  return <ListRow {...row} right={<Skeleton width={120} />} />;
}
