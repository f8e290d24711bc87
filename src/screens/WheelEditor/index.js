import { useMemo, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { LinearTransition } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AddOptionFooter } from './components/AddOptionFooter';
import { DraftPreview } from './components/DraftPreview';
import { ExitGuard } from './components/ExitGuard';
import { NameField } from './components/NameField';
import { OptionRow } from './components/OptionRow';
import { createDraftStore, DraftContext } from './draftStore';
import { useFocusScroll } from './useFocusScroll';
import { useSaveDraft } from './useSaveDraft';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { StackHeader } from '../../components/StackHeader';
import { MAX_OPTION_COUNT } from '../../domain/wheel';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { selectWheel } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';
import { CONTENT_COLUMN, GUTTER } from '../../theme/tokens';

const DRAGGED_CELL_STYLE = { opacity: 0.94 };

export function WheelEditorScreen({ route }) {
  const { wheelId } = route.params;
  const appStore = useAppStore();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  const previewSize = isCompact ? 160 : 216;

  const [draftStore] = useState(() => createDraftStore(selectWheel(appStore.getState(), wheelId)));
  const optionIds = useStore(
    draftStore,
    useShallow(({ options }) => options.map(({ id }) => id)),
  );
  const saveDraft = useSaveDraft(draftStore, wheelId);
  // On a short phone, the preview and the name do not both fit above the keyboard.
  const { listProps, handleFocusChange } = useFocusScroll(draftStore, isCompact ? previewSize : 0);
  // Leaves horizontal drags to the rows' swipe gesture.
  const reorderGesture = useMemo(() => Gesture.Pan().activeOffsetY([-10, 10]), []);

  const renderOption = ({ item: optionId, index }) => (
    <OptionRow
      optionId={optionId}
      index={index}
      isLast={index === optionIds.length - 1}
      onFocusChange={handleFocusChange}
    />
  );

  return (
    <DraftContext value={draftStore}>
      <Screen>
        <ExitGuard />
        <StackHeader title={wheelId ? 'Edit wheel' : 'New wheel'}>
          <Button label="Save" size="compact" onPress={saveDraft} />
        </StackHeader>
        {/* Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad. */}
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
          <ReorderableList
            {...listProps}
            testID="option-list"
            data={optionIds}
            keyExtractor={(optionId) => optionId}
            renderItem={renderOption}
            onReorder={({ from, to }) => draftStore.getState().moveOption(from, to)}
            panGesture={reorderGesture}
            cellAnimations={DRAGGED_CELL_STYLE}
            itemLayoutAnimation={LinearTransition}
            initialNumToRender={MAX_OPTION_COUNT}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[CONTENT_COLUMN, { paddingBottom: insets.bottom + GUTTER }]}
            ListHeaderComponent={
              <>
                <DraftPreview size={previewSize} />
                <SectionLabel title="Name" />
                <NameField autoFocus={!wheelId} onFocusChange={handleFocusChange} />
                <SectionLabel
                  title="Options"
                  detail={`${optionIds.length} of ${MAX_OPTION_COUNT}`}
                />
              </>
            }
            ListFooterComponent={AddOptionFooter}
          />
        </KeyboardAvoidingView>
      </Screen>
    </DraftContext>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
