import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useWrite } from '../../hooks/useWrite';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { DeleteButton, type Deletion } from '../DeleteButton';
import { Screen } from '../Screen';
import { TopBar } from '../TopBar';

interface FormScreenProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel?: string;
  /** Takes the place of the save button until something is changed. */
  pristineFooter?: ReactNode;
  /** Receives the validated values. The screen closes when it resolves, and keeps the input when it rejects. */
  onSave: (values: Output) => Promise<unknown>;
  /** Leaves the screen after a save or a delete. The default goes back. */
  onFinish?: () => void;
  /** Adds a delete button with a confirm step. */
  deletion?: Deletion;
  children: ReactNode;
}

/** A screen that edits one record, and asks before unsaved changes are lost. */
export function FormScreen<Values extends FieldValues, Output>(props: FormScreenProps<Values, Output>) {
  const { form, saveLabel = 'Save', pristineFooter, onSave, onFinish, deletion, children } = props;
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [isFinished, setIsFinished] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isFinished, ({ data }) => setBlockedAction(data.action));
  // On iOS, a modal that opens while a back swipe is being cancelled can freeze the app.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isDirty }), [navigation, isDirty]);
  const leaveScreen = useEffectEvent(onFinish ?? (() => navigation.goBack()));
  // An effect, so that the render which lifts `usePreventRemove` comes first.
  useEffect(() => {
    if (isFinished) {
      leaveScreen();
    }
  }, [isFinished]);

  const saveRecord = useWrite(
    form.handleSubmit(async values => {
      await onSave(values);
      setIsFinished(true);
    }),
  );

  const saveButton = <Button label={saveLabel} onPress={saveRecord} isDisabled={isFinished} />;
  const deleteButton = deletion && (
    <DeleteButton {...deletion} onDelete={() => deletion.onDelete().then(() => setIsFinished(true))} />
  );
  return (
    <Screen
      topBar={<TopBar actions={deleteButton} />}
      footer={pristineFooter && !isDirty ? pristineFooter : saveButton}
    >
      {children}
      {blockedAction && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you changed here has not been saved."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
