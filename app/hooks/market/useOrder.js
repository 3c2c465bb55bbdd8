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

/** An order as the server prices it. `payment` takes the hold, and is passed to `onStarted`. */
export function useOrder(item, onStarted) {
  const [quantity, setQuantity] = useState();
  // Until the field is touched, the server prices with the code of my open payment, if any.
  const [typedCode, setTypedCode] = useState();
  const [isApplied, setApplied] = useState(true);
  const order = { ...item, quantity, code: isApplied ? typedCode : null };
  const quote = useQuery({
    queryKey: ['/payments/quote', order],
    queryFn: () => fetchQuote(order),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });

  /** Exactly what is on screen is sent, so the server refuses if it would charge anything else. */
  function pay() {
    const { quantity: spots, code, totalCents } = quote.data;
    return api.post('/payments', { ...item, quantity: spots, code, totalCents });
  }
  const payment = useAction(pay, {
    refreshes: MARKET_VIEWS,
    onSuccess(started) {
      setCached(`/payments/${started.id}`, started);
      onStarted(started);
    },
    // No toast: the screen shows the refusal above the button.
    onError: null,
  });

  return {
    quote,
    setQuantity,
    payment,
    hasUnappliedCode: !isApplied && typedCode.trim() !== '',
    applyCode: () => setApplied(true),
    codeField: {
      value: typedCode ?? quote.data?.code ?? '',
      error: isApplied ? quote.data?.codeFault : null,
      onChange(text) {
        setTypedCode(text);
        setApplied(false);
        payment.reset();
      },
    },
  };
}
