import { useForm } from '../../hooks/useForm';
import { api } from '../../services/api';
import { refresh } from '../../services/cache';
import { Composer } from './Composer';

/** Writes a post or a comment to `path`. */
export function BoardComposer({ path, schema, onSent, ...labels }) {
  const form = useForm({
    schema,
    initial: { body: '' },
    guard: true,
    async onSubmit(writing) {
      await api.post(path, writing);
      form.reset();
      refresh('/groups', '/posts').then(onSent);
    },
  });
  return <Composer online form={form} {...labels} />;
}
