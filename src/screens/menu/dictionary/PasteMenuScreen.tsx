import { zodResolver } from '@hookform/resolvers/zod';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { createId } from '../../../domain/createId';
import { pastedMenuSchema } from '../../../domain/menuScan/menuScan';
import { useServices } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';
import { useWrite } from '../../../hooks/useWrite';
import type { ScreenProps } from '../../routes';

export function PasteMenuScreen({ navigation, route }: ScreenProps<'PasteMenu'>) {
  const { clipboard } = useServices();
  const { menuScanStore } = useStores();
  const [scanId] = useState(createId);
  const form = useForm({ resolver: zodResolver(pastedMenuSchema), defaultValues: { text: route.params.text ?? '' } });
  const appendClipboard = useWrite(async () => {
    const copiedText = await clipboard.readText();
    form.setValue('text', `${form.getValues('text')}\n${copiedText}`.trim(), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }, 'The copied text could not be read. Paste it into the field.');
  return (
    <FormScreen
      form={form}
      saveLabel="Read this menu"
      onSave={({ text }) => menuScanStore.scanText(scanId, text)}
      onFinish={() => navigation.replace('MenuResult', { scanId, failures: [] })}
    >
      <ScreenTitle
        title="Paste a menu"
        subtitle="From a message, a web page or another app. One dish or a whole page."
      />
      <TextField
        control={form.control}
        name="text"
        label="Menu text"
        placeholder="宫保鸡丁 38元"
        autoCorrect={false}
        multiline
        style={{ minHeight: 200 }}
      />
      <Button label="Paste copied text" icon={ClipboardPaste} tone="primary" onPress={appendClipboard} />
    </FormScreen>
  );
}
