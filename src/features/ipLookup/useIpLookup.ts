import { useState } from 'react';
import { Keyboard } from 'react-native';
import { isRefusal } from '../../api/apiErrors';
import { callApi } from '../../api/callApi';
import { useToolRequest } from '../../api/useToolRequest';
import { useServices } from '../../services/ServicesContext';
import { classifyAddressInput, type AddressInput } from './ipAddress';
import type { IpResult } from './resultFields';

export interface IpLookup {
  /** Sends nothing for a private or reserved address. */
  lookUpAddress(text: string): void;
  resetLookup(): void;
  result: IpResult | undefined;
  /** Excludes the refusal of a private address, which sets `isPrivateAddress`. */
  error: Error | null;
  isPending: boolean;
  isOwnAddress: boolean;
  isPrivateAddress: boolean;
}

export function useIpLookup(): IpLookup {
  const { api } = useServices();
  const [inputKind, setInputKind] = useState<AddressInput['kind'] | null>(null);
  const { sendRequest, resetRequest, result, error, isPending } =
    useToolRequest((input: AddressInput, signal) =>
      input.kind === 'public'
        ? callApi(api, 'lookUpAddress', {
            pathParameters: { addr: input.address },
            signal,
          })
        : callApi(api, 'lookUpOwnAddress', { signal }),
    );
  const isRefusedAsPrivate = isRefusal(error, 'private_address');

  return {
    lookUpAddress(text) {
      const input = classifyAddressInput(text);
      Keyboard.dismiss();
      resetRequest();
      setInputKind(input.kind);
      if (input.kind === 'public' || input.kind === 'own') {
        sendRequest(input);
      }
    },
    resetLookup() {
      resetRequest();
      setInputKind(null);
    },
    result,
    error: isRefusedAsPrivate ? null : error,
    isPending,
    isOwnAddress: inputKind === 'own',
    isPrivateAddress: inputKind === 'private' || isRefusedAsPrivate,
  };
}
