import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AdditionKind } from '@/services/planning/additionDraft';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { ADDITION_TILES } from './additionTiles';

export function AdditionIntroduction({ kind }: { kind: AdditionKind }): ReactElement {
  const isCustom = kind === 'custom';
  return (
    <Card style={styles.card}>
      <IconBox name={ADDITION_TILES[kind].icon} isLarge />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{isCustom ? 'Describe the equipment' : 'Typical values are filled in'}</AppText>
        <AppText variant="caption" color="textMuted">
          {isCustom
            ? 'It gets a circuit of its own.'
            : 'If you have picked a model, use the figures from its spec sheet.'}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' }, texts: { flex: 1 } });
