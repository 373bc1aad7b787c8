// A last look before a photo is sent: cover parts of it up, describe it, give it a caption.
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Screen } from '../../../components/ui';
import { useConnection } from '../../../core/network';
import { useSession } from '../../../core/session';
import { ThemeProvider } from '../../../core/theme';
import { CaptionBar } from '../components/CaptionBar';
import { CoverCanvas } from '../components/CoverCanvas';
import { DescribeDialog } from '../components/DescribeDialog';
import { PreviewBar } from '../components/PreviewBar';
import { PreviewTools } from '../components/PreviewTools';
import { usePhotoDraft } from '../hooks/usePhotoDraft';
import { previewStore, type PreviewRequest } from '../store/preview';

export function PhotoPreviewScreen() {
  const { request } = useStore(previewStore(useSession()));
  const insets = useSafeAreaInsets();

  return (
    <ThemeProvider choice="dark">
      <StatusBar style="light" />
      {/* The keyboard takes the place of the caption bar's own bottom inset. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        {request && <Preview key={request.photo.file} request={request} />}
      </KeyboardAvoidingView>
    </ThemeProvider>
  );
}

function Preview({ request }: { request: PreviewRequest }) {
  const offline = useConnection() === 'offline';
  const draft = usePhotoDraft(request);
  const [tool, setTool] = useState<'cover' | 'describe' | null>(null);

  return (
    <Screen
      background="canvas"
      edges={['top']}
      header={
        <PreviewBar
          geohash={request.geohash}
          canUndo={draft.covers.length > 0}
          onUndo={draft.undoCover}
          onClose={draft.close}
        />
      }
    >
      <OfflineBanner />
      <CoverCanvas
        photo={request.photo}
        covers={draft.covers}
        covering={tool === 'cover'}
        onCover={draft.addCover}
      />
      <PreviewTools
        covering={tool === 'cover'}
        described={draft.alt.trim() !== ''}
        onToggleCovering={() => {
          Keyboard.dismiss();
          setTool(tool === 'cover' ? null : 'cover');
        }}
        onDescribe={() => setTool('describe')}
      />
      <CaptionBar
        caption={draft.caption}
        error={draft.wordsError}
        canSend={!offline && !draft.wordsError}
        onChange={draft.setCaption}
        onSend={draft.send}
      />
      <DescribeDialog
        open={tool === 'describe'}
        alt={draft.alt}
        onChange={draft.setAlt}
        onClose={() => setTool(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
