import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../services/api';
import { setCached } from '../../services/cache';
import { useAction } from '../useApi';
import { MARKET_VIEWS } from './views';

/** A refused code leaves the price as it is without one, and says why in `codeFault`. */
async function fetchQuote(order) {
  try {
    return await api.post('/payments/quote', order);
  } catch (error) {
    if (!error.fields?.code) throw error;
    const plain = await api.post('/payments/quote', { ...order, code: null });
    return { ...plain, codeFault: error.fields.code };
  }
}

/** An order as the server prices it. `pay` takes the hold, and passes the payment to `onStarted`. */
export function useOrder(item, onStarted) {
  const [quantity, setQuantity] = useState();
  const [typedCode, setTypedCode] = useState('');
  const [isApplied, setApplied] = useState(false);
  const order = { ...item, quantity, code: isApplied ? typedCode : null };
  const quote = useQuery({
    queryKey: ['/payments/quote', order],
    queryFn: () => fetchQuote(order),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });

  // A code that was typed and never applied was still meant, so it goes with the payment.
  const code = isApplied ? quote.data?.code : typedCode;
  const payment = useAction(
    () => api.post('/payments', { ...item, quantity: quote.data.quantity, code }),
    {
      refreshes: MARKET_VIEWS,
      onSuccess(started) {
        setCached(`/payments/${started.id}`, started);
        onStarted(started);
      },
      onError: (error) => error.fields?.code && setApplied(true),
    },
  );

  return {
    quote,
    setQuantity,
    payment,
    applyCode: () => setApplied(true),
    codeField: {
      value: typedCode,
      error: isApplied ? quote.data?.codeFault : null,
      onChange(text) {
        setTypedCode(text);
        setApplied(false);
        payment.reset();
      },
    },
  };
}
