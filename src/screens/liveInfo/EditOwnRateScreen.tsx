import { zodResolver } from '@hookform/resolvers/zod';
import { observer } from 'mobx-react-lite';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { ScreenTitle } from '../../components/ScreenTitle';
import { ownRateSchema } from '../../domain/money/ownRateSchema';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../routes';

export const EditOwnRateScreen = observer(function EditOwnRateScreen({ route }: ScreenProps<'EditOwnRate'>) {
  const { currencyCode } = route.params;
  const { liveInfoStore } = useStores();
  const rate = liveInfoStore.findRate(currencyCode);
  const ownRate = rate?.source === 'own' ? rate : undefined;
  const form = useForm({
    resolver: zodResolver(ownRateSchema),
    defaultValues: { rateText: ownRate?.cnyPerUnit ?? '' },
  });
  return (
    <FormScreen
      form={form}
      onSave={({ cnyPerUnit }) => liveInfoStore.saveOwnRate(currencyCode, cnyPerUnit)}
      deletion={
        ownRate && {
          title: 'Delete your rate?',
          message: 'The live rate is used again, when there is one.',
          onDelete: () => liveInfoStore.saveOwnRate(currencyCode, null),
        }
      }
    >
      <ScreenTitle title="Your own rate" subtitle="Used for the converter and menu prices until you delete it." />
      <TextField
        control={form.control}
        name="rateText"
        label={`Yuan for 1 ${currencyCode}`}
        inputMode="decimal"
        autoFocus
      />
    </FormScreen>
  );
});
