// The home screen: the chat of the open area.
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Banner, Screen } from '../../../components/ui';
import { useConnection } from '../../../core/network';
import { AreaNotices, NoAreaYet, useOpenArea } from '../../area';
import { useBlockedIds } from '../../safety';
import { AreaBar } from '../components/AreaBar';
import { Composer } from '../components/Composer';
import { Conversation } from '../components/Conversation';
import { useChat } from '../hooks/useChat';

export function AreaChatScreen() {
  const { t } = useTranslation();
  const area = useOpenArea();
  const offline = useConnection() === 'offline';
  const chat = useChat();
  const blockedIds = useBlockedIds();
  useLayoutEffect(() => chat.setBlocked(blockedIds), [chat, blockedIds]);

  if (!area) return <NoAreaYet />;
  const header = (
    <>
      {offline && <Banner icon={WifiOff} text={t('chat.offline')} />}
      <AreaBar area={area} />
      <AreaNotices area={area} />
    </>
  );

  return (
    // Outermost, because it takes its own top for the top of the window.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen edges={['top']} background="canvas" header={header}>
        <View key={area.geohash} style={styles.fill}>
          <Conversation area={area} />
          <Composer area={area} />
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
