import { MAX_FREE_TEXT_LENGTH } from '../../domain/recordSchemas';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import Button from '../common/Button';
import TextField from '../common/TextField';

const RecallField = () => {
  const text = useAppStore((state) => state.draftText);
  const { setDraftText, submitFreeText } = useActions();
  const submitText = () => submitFreeText(text);
  return (
    <>
      <TextField
        label="Your ground"
        placeholder="State your ground"
        autoFocus
        blurOnSubmit={false}
        enterKeyHint="done"
        maxLength={MAX_FREE_TEXT_LENGTH}
        value={text}
        onChangeText={setDraftText}
        onSubmitEditing={submitText}
      />
      <Button title="Submit" isDisabled={text.trim() === ''} onPress={submitText} />
    </>
  );
};

export default RecallField;
