import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COOLDOWN_PROMPT, CooldownOptions } from '@/components/drawer/CooldownOptions';
import { Button } from '@/components/ui/Button';
import { DeleteSheet } from '@/components/ui/DeleteSheet';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { CONTENT_COLUMN, MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { TEXT_LIMITS } from '@/constants/limits';
import { DRAFT_FORM, getDraftErrors, hasDraftText } from '@/domain/draftForm';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useTextStyle } from '@/hooks/useTextStyle';
import { useUnsavedForm } from '@/hooks/useUnsavedForm';

export default function NewDraftScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { lineHeight } = useTextStyle('body');
  const { generateId } = useServices();
  const parkDraft = useAppStore('drawer', (state) => state.parkDraft);
  const discardUnparkedDraft = useAppStore('drawer', (state) => state.discardUnparkedDraft);
  const { values, updateValues } = useUnsavedForm(DRAFT_FORM);
  const [draftId] = useState(generateId);
  const [openSheet, setOpenSheet] = useState<'cooldown' | 'discard' | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errors = getDraftErrors(values);
  const bodyError = hasSubmitted ? errors.body : null;

  function handleSubmit(): void {
    setHasSubmitted(true);
    if (errors.label === null && errors.body === null) {
      Keyboard.dismiss();
      setOpenSheet('cooldown');
    }
  }

  async function handlePark(cooldownMs: number): Promise<void> {
    await parkDraft(draftId, values, cooldownMs);
    router.dismissTo('/drawer');
  }

  function handleDiscardPress(): void {
    Keyboard.dismiss();
    setOpenSheet('discard');
  }

  async function handleDiscard(): Promise<void> {
    await discardUnparkedDraft();
    router.dismissTo('/drawer');
  }

  // The page does not scroll: the body fills the space above the keyboard and scrolls by itself.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <Header title="Write it out" />
      <View style={[styles.form, { paddingBottom: insets.bottom + SPACING.gap }]}>
        <TextField
          label="To (optional)"
          placeholder="To (optional)"
          icon="person-outline"
          isLabelHidden
          autoCapitalize="none"
          value={values.label}
          onChangeText={(label) => updateValues({ label })}
          limit={TEXT_LIMITS.line}
          error={hasSubmitted ? errors.label : null}
        />
        <TextField
          label="Your message"
          placeholder="Say all of it. It saves as you type, and it’s never sent."
          isLabelHidden
          multiline
          autoFocus
          value={values.body}
          onChangeText={(body) => updateValues({ body })}
          limit={TEXT_LIMITS.draft}
          isCounterAlwaysVisible
          error={bodyError}
          containerStyle={styles.fill}
          style={[styles.bodyInput, { lineHeight }]}
        />
        <View style={styles.actions}>
          <IconButton
            label="Discard message"
            icon="trash-outline"
            variant="plain"
            isDisabled={!hasDraftText(values)}
            onPress={handleDiscardPress}
          />
          <View style={styles.fill}>
            <Button label="Park it" icon="time-outline" onPress={handleSubmit} />
          </View>
        </View>
      </View>
      {openSheet === 'cooldown' ? (
        <Sheet {...COOLDOWN_PROMPT} onClose={() => setOpenSheet(null)}>
          <CooldownOptions onSelect={handlePark} />
        </Sheet>
      ) : null}
      {openSheet === 'discard' ? (
        <DeleteSheet
          title="Discard this message?"
          message="Sometimes writing it is enough. The text is erased from this phone."
          confirmLabel="Discard it"
          onConfirm={handleDiscard}
          onClose={() => setOpenSheet(null)}
        />
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  form: { ...CONTENT_COLUMN, flex: 1, gap: SPACING.small, paddingTop: SPACING.gap },
  bodyInput: { minHeight: MIN_TARGET_SIZE, maxHeight: '100%' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
});
