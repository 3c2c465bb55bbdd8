import { nextStep } from '@activity-group-events/core/queue/admission.js';
import { i18n } from '../../locales/i18n';
import { money } from '../../utils/money';
import { isUnconfirmed, windowAt } from './describe';

function yesOf(event, action, plusOnes) {
  if (action === 'ask') return 'ask';
  return event.spotsLeft !== null && event.spotsLeft <= plusOnes ? 'wait' : 'rsvp';
}

/**
 * The answers that `person` (see core/queue/admission.js) can give now. `yes` is rsvp, wait, ask,
 * pay or confirm, and `no` is decline or pass. Without a `yes`, a `refusal` may say why.
 */
export function choicesOf(event, person, now, plusOnes = 0) {
  const { myRsvp, myAnswer } = event;
  if (['cancelled', 'started'].includes(windowAt(event, now))) return {};
  if (isUnconfirmed(event)) return { yes: 'confirm', no: 'pass' };
  if (myRsvp) return { yes: myRsvp.status === 'pending_payment' && 'pay', no: 'decline' };

  const { action, refusal } = nextStep(event, person, new Date(now).toISOString());
  const isAwaited = person.isMember && (!refusal || refusal.code === 'rsvp_not_open');
  return {
    yes: !refusal && yesOf(event, action, plusOnes),
    no: isAwaited && myAnswer !== 'no' && 'decline',
    refusal,
  };
}

/** What an answer's button says. */
export function answerLabel(answer, { priceCents, currency }, plusOnes = 0) {
  if (answer === 'rsvp' && priceCents > 0) {
    return i18n.t('events:action.buy', { price: money(priceCents * (1 + plusOnes), currency) });
  }
  return i18n.t([`playing:answer.${answer}`, `events:action.${answer}`]);
}
