import { dequal } from 'dequal/lite';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useModalForm } from '@/hooks/useModalForm';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { createAddition } from '@/services/planning/addition';
import {
  type AdditionDraft,
  type AdditionKind,
  ADDITIONS,
  createAdditionDraft,
} from '@/services/planning/additionDraft';
import { describeReviewedLoad, type ReviewedLoad } from '@/services/planning/homeReview';
import { Button } from '../common/Button';
import { TextButton } from '../common/TextButton';
import { DiscardDialog } from '../forms/DiscardDialog';
import { SwitchField, SwitchRow } from '../forms/SwitchField';
import { GroupedList } from '../screen/GroupedList';
import { Screen, ScreenFooter } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { SPACING } from '../theme/metrics';
import { AdditionFields } from './AdditionFields';
import { AdditionIntroduction } from './AdditionIntroduction';

interface AdditionScreenProps {
  panelId: string;
  kind: AdditionKind;
  /** The home's large loads, any of which the addition can replace. */
  loads: ReviewedLoad[];
}

/** The form stays below the result, so that the user can go back and try other values. */
export function AdditionScreen({ panelId, kind, loads }: AdditionScreenProps): ReactElement {
  const [submittedDraft, setSubmittedDraft] = useState(() => createAdditionDraft(kind, loads));
  const [draft, setDraft] = useState(submittedDraft);
  const [isReplacing, setIsReplacing] = useState(draft.replacedLoadKeys.length > 0);
  const form = useModalForm(!dequal(draft, submittedDraft));
  const { openRoute } = useScreenNavigation();
  const addition = createAddition(draft);
  const isValid = addition !== null;
  const similarLoad = loads.find(
    ({ category }) => category !== 'appliance' && category === addition?.circuits[0]?.category,
  );

  function changeDraft(patch: Partial<AdditionDraft>): void {
    setDraft({ ...draft, ...patch });
  }

  function changeIsReplacing(isOn: boolean): void {
    setIsReplacing(isOn);
    changeDraft({ replacedLoadKeys: [] });
  }

  function changeIsReplaced(loadKey: string, isReplaced: boolean): void {
    const otherKeys = draft.replacedLoadKeys.filter((key) => key !== loadKey);
    changeDraft({ replacedLoadKeys: isReplaced ? [...otherKeys, loadKey] : otherKeys });
  }

  function openResult(): void {
    setSubmittedDraft(draft);
    openRoute({ pathname: '/panel/[panelId]/plan/result', params: { panelId, draft: JSON.stringify(draft) } });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={ADDITIONS[kind].name}
          actions={<TextButton label="Next" isDisabled={!isValid} onPress={openResult} />}
        />
      }
      footer={
        <ScreenFooter>
          <Button label="See if it fits" isDisabled={!isValid} onPress={openResult} />
        </ScreenFooter>
      }
    >
      <GroupedList
        isKeyboardAware
        ListHeaderComponent={
          <View style={styles.fields}>
            <AdditionIntroduction kind={kind} />
            <AdditionFields draft={draft} onChange={changeDraft} />
            {loads.length > 0 && (
              <SwitchField
                label="It replaces something"
                description={`${similarLoad ? `Such as your ${similarLoad.name}. ` : ''}That load drops out, and its own breaker’s slots become free.`}
                isOn={isReplacing}
                onChange={changeIsReplacing}
              />
            )}
          </View>
        }
        groups={[{ key: 'replaced', title: 'What it replaces', rows: isReplacing ? loads : [] }]}
        getRowKey={(load) => load.key}
        renderRow={(load) => (
          <SwitchRow
            label={load.name}
            description={describeReviewedLoad(load)}
            isOn={draft.replacedLoadKeys.includes(load.key)}
            onChange={(isOn) => changeIsReplaced(load.key, isOn)}
          />
        )}
      />
      <DiscardDialog form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md } });
