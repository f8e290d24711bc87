// The wheel being edited. It is a store of its own so that each field subscribes only to itself.
import { createContext, useContext } from 'react';
import { reorderItems } from 'react-native-reorderable-list';
import { createStore, useStore } from 'zustand';

import { pickNextOptionColor } from '../../domain/color';
import { convertToSingleLine } from '../../domain/text';
import {
  hasSameContent,
  listOptionColors,
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
} from '../../domain/wheel';
import { getLabelError, getNameError } from '../../domain/wheelValidation';

/** The field ID of a label is its option's ID. */
export const NAME_FIELD_ID = 'name';

export function selectCanAddOption({ options }) {
  return options.length < MAX_OPTION_COUNT;
}

export function selectCanRemoveOption({ options }) {
  return options.length > MIN_OPTION_COUNT;
}

export function selectHasUnsavedChanges(draft) {
  return !draft.isSaved && !hasSameContent(draft, draft.initialContent);
}

export function selectFirstInvalidFieldId({ name, options }) {
  if (getNameError(name)) return NAME_FIELD_ID;
  return options.find(({ label }) => getLabelError(label))?.id ?? null;
}

/** `wheel` is undefined for a new wheel. */
export function createDraftStore(wheel) {
  let addedOptionCount = 0;

  function appendBlankOption(options) {
    addedOptionCount += 1;
    const colorHex = pickNextOptionColor(listOptionColors(options));
    return [...options, { id: `added-${addedOptionCount}`, label: '', colorHex }];
  }

  const initialContent = wheel ?? { name: '', options: appendBlankOption(appendBlankOption([])) };

  return createStore((setState, getState) => {
    function updateOption(optionId, changes) {
      const options = getState().options.map((option) =>
        option.id === optionId ? { ...option, ...changes } : option,
      );
      setState({ options });
    }

    function addOption() {
      if (!selectCanAddOption(getState())) return;
      const options = appendBlankOption(getState().options);
      setState({ options, fieldIdToFocus: options.at(-1).id });
    }

    function listFieldIds() {
      return [NAME_FIELD_ID, ...getState().options.map(({ id }) => id)];
    }

    return {
      initialContent,
      name: initialContent.name,
      options: initialContent.options,
      // Only these fields show their errors.
      validatedFieldIds: [],
      fieldIdToFocus: null,
      isSaved: false,

      addOption,
      setName: (name) => setState({ name: convertToSingleLine(name) }),
      setLabel: (optionId, label) => updateOption(optionId, { label: convertToSingleLine(label) }),
      setColor: (optionId, colorHex) => updateOption(optionId, { colorHex }),
      requestFocus: (fieldIdToFocus) => setState({ fieldIdToFocus }),
      validateAllFields: () => setState({ validatedFieldIds: listFieldIds() }),
      markSaved: () => setState({ isSaved: true }),

      validateField(fieldId) {
        setState({ validatedFieldIds: [...new Set([...getState().validatedFieldIds, fieldId])] });
      },

      removeOption(optionId) {
        if (!selectCanRemoveOption(getState())) return;
        setState({ options: getState().options.filter(({ id }) => id !== optionId) });
      },

      moveOption(fromIndex, toIndex) {
        setState({ options: reorderItems(getState().options, fromIndex, toIndex) });
      },

      /** Focuses the field after `fieldId`. After the last field, adds an option. */
      focusNextField(fieldId) {
        const fieldIds = listFieldIds();
        const nextFieldId = fieldIds[fieldIds.indexOf(fieldId) + 1];
        if (nextFieldId) setState({ fieldIdToFocus: nextFieldId });
        else addOption();
      },
    };
  });
}

export const DraftContext = createContext(null);

export function useDraftSelector(selector) {
  return useStore(useContext(DraftContext), selector);
}

export function useDraftActions() {
  return useContext(DraftContext).getInitialState();
}
