import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { additionKindSchema, ADDITIONS } from '@/services/planning/additionDraft';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { Grid } from '../forms/Grid';
import { PickerTile } from '../forms/PickerTile';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { ScrollContent } from '../screen/ScrollContent';
import { SPACING } from '../theme/metrics';
import { HomeReviewLink } from './HomeReviewLink';
import { ADDITION_TILES } from './additionTiles';

export function AdditionPickerScreen({ panelId }: { panelId: string }): ReactElement {
  const { openRoute } = useScreenNavigation();
  return (
    <Screen header={<ScreenHeader title="Will it fit?" />}>
      <ScrollContent>
        <View style={styles.introduction}>
          <AppText role="heading" variant="title">
            What do you want to add?
          </AppText>
          <AppText color="textMuted">
            Check it against your free slots and your service, the most power that your home can draw.
          </AppText>
        </View>
        <Grid columnCount={2}>
          {additionKindSchema.options.map((kind) => (
            <PickerTile
              key={kind}
              {...ADDITION_TILES[kind]}
              title={ADDITIONS[kind].name}
              onPress={() => openRoute({ pathname: '/panel/[panelId]/plan/addition', params: { panelId, kind } })}
            />
          ))}
        </Grid>
        <ListGroup>
          <HomeReviewLink panelId={panelId} />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: SPACING.xs, padding: SPACING.xs } });
