import { AppText } from '../../../components/AppText';
import { TextField } from '../../../components/TextField';
import { countCodePoints, normalizeText } from '../../../domain/text';
import { MAX_NAME_LENGTH } from '../../../domain/wheel';
import { getNameError } from '../../../domain/wheelValidation';
import { LARGE_TEXT_MAX_SCALE } from '../../../theme/tokens';
import { NAME_FIELD_ID, useDraftActions, useDraftSelector } from '../draftStore';
import { useDraftField } from '../useDraftField';

export function NameField({ autoFocus, onFocusChange }) {
  const name = useDraftSelector((draft) => draft.name);
  const { setName } = useDraftActions();
  const { inputProps, isValidated } = useDraftField(NAME_FIELD_ID, onFocusChange);
  return (
    <TextField
      {...inputProps}
      aria-label="Wheel name"
      placeholder="What’s for dinner?"
      autoFocus={autoFocus}
      value={name}
      onChangeText={setName}
      error={isValidated ? getNameError(name) : null}
      trailing={
        <AppText variant="secondary" isNumeric maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
          {`${countCodePoints(normalizeText(name))}/${MAX_NAME_LENGTH}`}
        </AppText>
      }
    />
  );
}
