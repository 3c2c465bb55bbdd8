import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBackStep } from '../../hooks/useBackStep';
import { growth, layout, space } from '../../styles/theme';
import { Button } from './Button';
import { FormError } from './Field';
import { Header } from './Header';
import { Screen } from './Screen';
import { IconDisc, ProgressBar } from './Tag';
import { Note, Text } from './Text';

/** The one thing that a screen asks. */
export const Question = ({ title, hint }) => (
  <View style={styles.question}>
    <Text variant="title" center>
      {title}
    </Text>
    <Note center>{hint}</Note>
  </View>
);

/**
 * A `useForm` form, asked one question at a time. A step's `content` may be `(next) => node`, and
 * its `foresee(values)` gives the faults that the server would find only after the last step. One
 * that `isLong` repeats a fault by its button, as the field may be out of sight.
 */
export function StepForm({ title, form, steps, submitLabel, onClose }) {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState(0);

  // A fault found when submitting leads back to the step that can mend it.
  const faulty = steps.findIndex(({ fields = [] }) => fields.some((name) => form.errors[name]));
  if (faulty >= 0 && faulty < wanted) setWanted(faulty);

  const index = Math.min(wanted, steps.length - 1);
  const { title: question, hint, fields = [], foresee, isLong, content } = steps[index];
  const isLast = index === steps.length - 1;
  const next = () =>
    isLast ? form.submit() : form.check(fields, foresee?.(form.values)) && setWanted(index + 1);
  const previous = () => form.busy || setWanted(index - 1);
  useBackStep(index > 0 ? previous : null);

  const fault = isLong && fields.map((name) => form.errors[name]).find(Boolean);
  const place = t('step', { step: index + 1, steps: steps.length });
  const header = (
    <>
      <Header close title={title} onBack={onClose} />
      <View style={styles.progress}>
        <ProgressBar height={4} value={(index + 1) / steps.length} label={place} />
        <Text aria-hidden variant="tag" color="muted" center maxFontSizeMultiplier={growth.inBars}>
          {place}
        </Text>
      </View>
    </>
  );
  const footer = (
    <>
      <FormError message={form.error ?? (fault && t('notSaved', { fault }))} />
      <View style={layout.buttons}>
        {index > 0 && (
          <Button kind="ghost" label={t('back')} disabled={form.busy} onPress={previous} />
        )}
        <Button
          kind="gradient"
          label={isLast ? submitLabel : t('next')}
          online={isLast}
          busy={form.busy}
          onPress={next}
          style={layout.grow}
        />
      </View>
    </>
  );

  return (
    <Screen key={index} header={header} footer={footer}>
      <Question title={question} hint={hint} />
      {typeof content === 'function' ? content(next) : content}
    </Screen>
  );
}

export function Success({ title, body, children }) {
  return (
    <View style={styles.success}>
      <View style={layout.center}>
        <IconDisc icon={Check} tone="success" size={96} />
      </View>
      <Text variant="title" center>
        {title}
      </Text>
      <Note variant="body" center>
        {body}
      </Note>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.xxs },
  question: { gap: space.xs, marginBottom: space.xxs },
  success: { flexGrow: 1, justifyContent: 'center', gap: space.md },
});
