import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import { AppText, IconButton, Panel, QueryView, Row } from '../../../components';
import { useStyles } from '../../../Src/Theme';

const ZOOMS = [1, 1.5, 2, 3, 5, 8];

/** The document, fitted to the frame, with zoom. A page photographed on its side can be turned. */
export default function ProofViewer({ query, height }) {
  const { t } = useTranslation();
  const styles = useStyles(build);
  const [step, setStep] = useState(0);
  const [turns, setTurns] = useState(0);
  const [width, setWidth] = useState(0);
  const zoom = ZOOMS[step];
  return (
    <Panel gap={0} style={styles.frame}>
      <View
        style={[styles.stage, { height }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <QueryView query={query}>
          {(uri) => <Page {...{ uri, width, height, zoom, turns }} />}
        </QueryView>
      </View>
      <Row style={styles.tools}>
        <IconButton
          icon="remove"
          label={t('operator.viewer.zoomOut')}
          disabled={step === 0}
          onPress={() => setStep(step - 1)}
        />
        <AppText center variant="label" style={styles.percent}>{`${zoom * 100}%`}</AppText>
        <IconButton
          icon="add"
          label={t('operator.viewer.zoomIn')}
          disabled={step === ZOOMS.length - 1}
          onPress={() => setStep(step + 1)}
        />
        <IconButton
          icon="refresh"
          label={t('operator.viewer.turn')}
          onPress={() => setTurns(turns + 1)}
        />
      </Row>
    </Panel>
  );
}

function Page({ uri, width, height, zoom, turns }) {
  const { t } = useTranslation();
  const styles = useStyles(build);
  const across = useRef(null);
  const room = { width: width * zoom, height: height * zoom };
  const box = turns % 2 ? { width: room.height, height: room.width } : room;
  // Zooming stays on the top middle of the page, where a school prints its name and the date.
  const centre = (full) => across.current?.scrollTo({ x: (full - width) / 2, animated: false });
  return (
    <ScrollView horizontal ref={across} tabIndex={0} onContentSizeChange={centre}>
      <ScrollView nestedScrollEnabled tabIndex={0}>
        <View style={[styles.page, room]}>
          <Image
            accessible
            aria-label={t('operator.viewer.proof')}
            source={{ uri }}
            resizeMode="contain"
            style={[box, { transform: [{ rotate: `${turns * 90}deg` }] }]}
          />
        </View>
      </ScrollView>
    </ScrollView>
  );
}

const build = (palette) => ({
  frame: { padding: 0, overflow: 'hidden' },
  stage: { backgroundColor: palette.bar },
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  tools: { justifyContent: 'center', paddingVertical: 4 },
  percent: { minWidth: 48 },
});
