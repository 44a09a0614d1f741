import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { api, forgetSession } from '~/api/client';

/** This device forgets the account even when the server cannot be told. */
export function useSignOut(): () => void {
  const { mutate } = useMutation({
    mutationFn: () => api.post('/auth/sign-out'),
    onSettled() {
      forgetSession();
      router.dismissTo('/');
    },
  });
  return mutate;
}
