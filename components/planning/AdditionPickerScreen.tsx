import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { type AdditionKind, additionKindSchema, ADDITIONS } from '@/services/planning/additionDraft';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { Grid } from '../forms/Grid';
import { PickerTile } from '../forms/PickerTile';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { ScrollContent } from '../screen/ScrollContent';
import { SPACING } from '../theme/metrics';
import { HomeReviewLink } from './HomeReviewLink';

const ADDITION_TILES: Record<AdditionKind, { icon: IconName; description: string }> = {
  evCharger: { icon: 'ev-station', description: 'For an electric car' },
  heatPump: { icon: 'heat-pump-outline', description: 'Heats and cools' },
  airConditioner: { icon: 'snowflake-thermometer', description: 'Central cooling' },
  range: { icon: 'stove', description: 'Or any electric' },
  dryer: { icon: 'tumble-dryer', description: 'Electric' },
  waterHeater: { icon: 'water-boiler', description: 'Electric tank' },
  hotTub: { icon: 'hot-tub', description: 'Wired in' },
  custom: { icon: 'pencil-outline', description: 'Anything else' },
};

export function AdditionPickerScreen({ panelId }: { panelId: string }): ReactElement {
  const { openRoute } = useScreenNavigation();
  return (
    <Screen header={<ScreenHeader title="Will it fit?" />}>
      <ScrollContent>
        <View style={styles.introduction}>
          <AppText role="heading" variant="title">
            What do you want to add?
          </AppText>
          <AppText color="textMuted">See if your panel can take it, before you call an electrician.</AppText>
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
