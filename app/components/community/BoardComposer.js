import { useForm } from '../../hooks/useForm';
import { Composer } from './Composer';

/** Writes a post or a comment, which `onSend` stores. */
export function BoardComposer({ schema, onSend, ...labels }) {
  const form = useForm({
    schema,
    initial: { body: '' },
    guard: true,
    async onSubmit(writing) {
      await onSend(writing);
      form.reset();
    },
  });
  return <Composer online form={form} {...labels} />;
}
