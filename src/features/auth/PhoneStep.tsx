import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sendWhatsAppCode, usePhoneCountries } from '../../api/auth';
import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { SelectField } from '../../components/SelectField';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useSelectedLocation } from '../../context/LocationContext';
import { MAX_PHONE_LENGTH } from '../../domain';
import { getFlagEmoji } from './countries';
import type { StepProps } from './signInSteps';
import { StepHeading } from './StepHeading';

export function PhoneStep({ navigation, route }: StepProps<'Phone'>) {
  const { t } = useTranslation('auth');
  const { city } = useSelectedLocation();
  const countries = usePhoneCountries();
  const countryCode = route.params?.country.countryCode ?? city?.countryCode;
  const country = countries.data?.find(
    candidate => candidate.countryCode === countryCode,
  );
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { phone: '' },
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'phone',
    rules: { required: t('phone.required') },
  });

  const sendCode = useMutation({
    mutationFn: sendWhatsAppCode,
    onSuccess: delivery => navigation.navigate('WhatsAppCode', delivery),
    onError: error => setError('phone', { message: getErrorMessage(error) }),
  });
  const submit = handleSubmit(({ phone }) =>
    sendCode.mutate({ phone, countryCode }),
  );
  const hasCallingCode = /^\s*(\+|00)/.test(value);

  return (
    <FormScreen
      footer={
        <Button
          title={t('phone.submit')}
          icon="logo-whatsapp"
          isLoading={sendCode.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <StepHeading title={t('phone.title')}>{t('phone.subtitle')}</StepHeading>
      <SelectField
        label={t('phone.country')}
        value={country?.name ?? t('phone.chooseCountry')}
        leading={
          country && (
            <Text variant="section">{getFlagEmoji(country.countryCode)}</Text>
          )
        }
        onPress={() => navigation.navigate('Country')}
      />
      <TextField
        label={t('phone.label')}
        hint={t('phone.hint')}
        error={fieldState.error?.message}
        leading={
          country &&
          !hasCallingCode && (
            <Text weight="semiBold">{country.callingCode}</Text>
          )
        }
        placeholder={country?.exampleNumber}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={() => void submit()}
        maxLength={MAX_PHONE_LENGTH}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
      />
    </FormScreen>
  );
}
