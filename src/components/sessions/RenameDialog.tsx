import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { validateSessionName } from '@/src/session/sessionNames';
import type { SessionSummary } from '@/src/session/sessionSummaries';
import { RADII } from '@/src/theme/metrics';
import { TEXT_STYLES } from '@/src/theme/typography';
import { useTheme } from '@/src/theme/useTheme';

import { useRuntime } from '../app/RuntimeContext';
import { Dialog } from '../controls/Dialog';
import { describeFailure } from './sessionText';

/** Stays open with the typed text when the name is refused or the rename fails. */
export function RenameDialog({
  summary,
  onClose,
}: {
  summary: SessionSummary;
  onClose: () => void;
}): ReactNode {
  const colors = useTheme();
  const { sessionManager } = useRuntime();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(summary.name);
  const [errorText, setErrorText] = useState<string>();

  function submitName(): void {
    const result = validateSessionName(text);
    if (!result.isValid) return setErrorText(result.message);
    sessionManager
      .renameSession(summary.id, result.name)
      .then(onClose, (error: unknown) =>
        setErrorText(`Couldn't rename. ${describeFailure(error)}`),
      );
  }

  const input = (
    <TextInput
      ref={inputRef}
      testID="dialog-input"
      aria-label="Session name"
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        setErrorText(undefined);
      }}
      onSubmitEditing={submitName}
      selectTextOnFocus
      autoCorrect={false}
      enterKeyHint="done"
      submitBehavior="submit"
      style={[
        styles.input,
        {
          color: colors.text,
          backgroundColor: colors.control,
          borderColor: errorText ? colors.record : colors.accent,
        },
      ]}
    />
  );
  return (
    <Dialog
      title="Rename session"
      input={input}
      errorText={errorText}
      confirmText="Save"
      onConfirm={submitName}
      onCancel={onClose}
      // Not `autoFocus`, with which iOS ignores `selectTextOnFocus`.
      onShow={() => inputRef.current?.focus()}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 12,
    borderWidth: 1.5,
    borderRadius: RADII.option,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: 17,
  },
});
