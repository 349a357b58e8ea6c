import { yupResolver } from '@hookform/resolvers/yup';
import { profileSchema, type Profile } from '@remanso/core/validation/profile';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useAccount } from '../useAccount';

/** What Onboarding asks and Settings changes, starting from what the account holds. */
export const useProfileForm = (): UseFormReturn<Profile> => {
  const { displayName, language, interests, level } = useAccount().user;
  return useForm<Profile>({
    resolver: yupResolver(profileSchema),
    values: { displayName, language, interests, level },
  });
};
